import {PROJECT_ID} from '../config';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins';

export const MAX_BYTECODE_BYTES = 7_300_000;

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|tests|bench)\/|node_modules\/react-native-web\//;

const FORBIDDEN_STRINGS = [
  PROJECT_ID,
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).map(login => login.email),
];

export interface ReleaseBundle {
  /** Relative to the repository root. */
  modulePaths: string[];
  code: string;
  bytecodeByteCount: number;
}

export function listBundleProblems({
  modulePaths,
  code,
  bytecodeByteCount,
}: ReleaseBundle): string[] {
  const problems = [
    ...modulePaths
      .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `contains the module ${modulePath}`),
    ...FORBIDDEN_STRINGS.filter(text => code.includes(text)).map(
      text => `contains the string "${text}"`,
    ),
  ];
  if (bytecodeByteCount > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecode size ${bytecodeByteCount} exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
  return problems;
}

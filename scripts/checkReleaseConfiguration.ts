// Gradle and Xcode run this from the repository root at the start of a release build.
import {existsSync, readFileSync} from 'node:fs';
import * as z from 'zod';
import {listReleaseProblems} from './listReleaseProblems';

const problems = listReleaseProblems({
  platform: z.enum(['android', 'ios']).parse(process.argv[2]),
  environment: process.env,
  readFile: path => (existsSync(path) ? readFileSync(path, 'utf8') : null),
});

for (const problem of problems) {
  // Xcode lists a line with this prefix among the build's errors.
  console.error(`error: ${problem}`);
}
process.exitCode = problems.length > 0 ? 1 : 0;

// The checks of the native code that need no platform SDK. None of them compiles it.
import assert from 'node:assert/strict';
import {readdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {runProgram} from '../native/runProgram';
import {runScript} from './runScript';

const NATIVE_MODULES = [
  {
    name: 'overlay-publisher',
    generatedFileName: 'OverlayPublisherViewManagerInterface.java',
    implementationFileName: 'OverlayPublisherViewManager.kt',
  },
  {
    name: 'crash-reporter',
    generatedFileName: 'NativeCrashReporterSpec.java',
    implementationFileName: 'CrashReporterModule.kt',
  },
];

const OPTIONAL_LIBRARIES = [
  'overlay-publisher',
  'react-native-nodemediaclient',
];

type LinkedLibraries = Record<
  string,
  {platforms: Record<string, object | null>}
>;

async function readFileByName(directory: string, fileName: string) {
  const filePaths = await readdir(directory, {recursive: true});
  const filePath = filePaths.find(entry => path.basename(entry) === fileName);
  assert.ok(filePath, `${directory} does not contain ${fileName}`);
  return readFile(path.join(directory, filePath), 'utf8');
}

async function checkCodegen({
  name,
  generatedFileName,
  implementationFileName,
}: (typeof NATIVE_MODULES)[number]) {
  const outputDirectory = `build/codegen/${name}`;
  await rm(outputDirectory, {recursive: true, force: true});
  await runProgram('react-native', [
    'codegen',
    `--path=modules/${name}`,
    '--platform=all',
    '--source=library',
    `--outputPath=${path.resolve(outputDirectory)}`,
  ]);
  const generatedCode = await readFileByName(
    outputDirectory,
    generatedFileName,
  );
  const implementation = await readFileByName(
    `modules/${name}/android/src`,
    implementationFileName,
  );
  for (const [, methodName] of generatedCode.matchAll(/ void (\w+)\(/g)) {
    assert.ok(
      implementation.includes(`override fun ${methodName}(`),
      `${implementationFileName} does not implement ${methodName}`,
    );
  }
}

async function checkAutolinking(excludedLibraries: string[]) {
  process.env.FIELDLIGHT_EXCLUDED_LIBRARIES = excludedLibraries.join(',');
  const {dependencies}: {dependencies: LinkedLibraries} = JSON.parse(
    await runProgram('react-native', ['config']),
  );
  for (const libraryName of ['crash-reporter', ...OPTIONAL_LIBRARIES]) {
    for (const platform of ['android', 'ios']) {
      const isLinked = Boolean(dependencies[libraryName]?.platforms[platform]);
      assert.ok(
        isLinked !== excludedLibraries.includes(libraryName),
        `${libraryName} on ${platform}: isLinked is ${isLinked} with excludedLibraries [${excludedLibraries}]`,
      );
    }
  }
}

runScript(async () => {
  for (const nativeModule of NATIVE_MODULES) {
    await checkCodegen(nativeModule);
  }
  console.log('codegen: passed');

  await checkAutolinking([]);
  for (const libraryName of OPTIONAL_LIBRARIES) {
    await checkAutolinking([libraryName]);
  }
  console.log('autolinking: passed');

  await runProgram('ktlint', [
    '--relative',
    'android/app/src/**/*.kt',
    'modules/*/android/src/**/*.kt',
  ]);
  console.log('ktlint: passed');
});

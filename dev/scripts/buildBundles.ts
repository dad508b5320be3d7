import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {
  listBundleProblems,
  MAX_BYTECODE_BYTES,
  type ReleaseBundle,
} from '../native/listBundleProblems';
import {runProgram} from '../native/runProgram';
import {runScript} from './runScript';

const OUTPUT_DIRECTORY = 'build/bundles';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

/** Passes Metro and hermesc the options that Gradle passes in a release build. */
async function buildBundle(platform: string): Promise<ReleaseBundle> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runProgram('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  await runProgram(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  return {
    modulePaths: sourceMap.sources.map(source => path.relative('.', source)),
    code: await readFile(bundlePath, 'utf8'),
    bytecodeByteCount: (await stat(bytecodePath)).size,
  };
}

function formatMegabytes(byteCount: number) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

runScript(async () => {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const platform of ['android', 'ios']) {
    const bundle = await buildBundle(platform);
    console.log(
      `${platform}: ${bundle.modulePaths.length} modules,`,
      `${formatMegabytes(Buffer.byteLength(bundle.code))} of JavaScript,`,
      `${formatMegabytes(bundle.bytecodeByteCount)} of bytecode`,
      `(limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`,
    );
    const problems = listBundleProblems(bundle);
    if (problems.length > 0) {
      throw new Error(
        problems.map(problem => `${platform} bundle: ${problem}`).join('\n'),
      );
    }
  }
});

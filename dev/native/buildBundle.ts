import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import type {ReleaseBundle} from './listBundleProblems';
import {runProgram} from './runProgram';

export const PLATFORMS = ['android', 'ios'];

export const BUNDLE_DIRECTORY = 'build/bundles';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

/** Passes Metro and hermesc the options that Gradle passes in a release build. */
export async function buildBundle(platform: string): Promise<ReleaseBundle> {
  const bundlePath = `${BUNDLE_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${BUNDLE_DIRECTORY}/${platform}.hbc`;
  await mkdir(BUNDLE_DIRECTORY, {recursive: true});
  await runProgram('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${BUNDLE_DIRECTORY}/${platform}-assets`,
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

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

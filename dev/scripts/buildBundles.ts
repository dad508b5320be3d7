import {rm} from 'node:fs/promises';
import {
  buildBundle,
  BUNDLE_DIRECTORY,
  formatMegabytes,
  PLATFORMS,
} from '../native/buildBundle';
import {
  listBundleProblems,
  MAX_BYTECODE_BYTES,
} from '../native/listBundleProblems';
import {runScript} from './runScript';

async function buildAndCheckBundle(platform: string) {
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

runScript(async () => {
  await rm(BUNDLE_DIRECTORY, {recursive: true, force: true});
  await Promise.all(PLATFORMS.map(buildAndCheckBundle));
});

// Checks that functions/ installs and loads outside the repository, as it must when it is deployed.
import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {listDeployedCallables} from '../backend/listDeployedCallables';
import {runScript} from './runScript';

runScript(async () => {
  const packageDirectory = mkdtempSync(
    path.join(tmpdir(), 'fieldlight-functions-'),
  );
  try {
    execFileSync(process.execPath, ['functions/build.js'], {stdio: 'inherit'});
    for (const entryName of ['package.json', 'lib']) {
      cpSync(
        path.join('functions', entryName),
        path.join(packageDirectory, entryName),
        {recursive: true},
      );
    }
    execFileSync('npm', ['install', '--no-audit', '--no-fund'], {
      cwd: packageDirectory,
      stdio: 'inherit',
    });
    console.log(
      `functions/ loads on its own with ${listDeployedCallables(packageDirectory).length} callables.`,
    );
  } finally {
    rmSync(packageDirectory, {recursive: true});
  }
});

const esbuild = require('esbuild');
const {dependencies} = require('./package.json');

// Bundles domain/ into lib/, so that the deployed directory needs nothing from outside itself.
const buildOptions = {
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies),
  logLevel: 'warning',
};

if (process.argv.includes('--watch')) {
  esbuild.context(buildOptions).then(context => context.watch());
} else {
  esbuild.buildSync(buildOptions);
}

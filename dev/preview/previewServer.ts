import {transformFileAsync} from '@babel/core';
import * as esbuild from 'esbuild';
import {HOST, PORT_OFFSET, PORTS} from '../config';

/** esbuild cannot parse Flow, in which the `@react-native/*` packages are published. */
const stripFlowTypesPlugin: esbuild.Plugin = {
  name: 'strip-flow-types',
  setup(build) {
    build.onLoad(
      {filter: /node_modules\/@react-native\/.*\.js$/},
      async ({path}) => ({
        contents: (await transformFileAsync(path))?.code ?? '',
      }),
    );
  },
};

export function getPreviewBuildOptions(
  mode: 'development' | 'production',
): esbuild.BuildOptions {
  return {
    entryPoints: [
      'dev/preview/index.html',
      'dev/preview/index.tsx',
      'dev/preview/page.css',
    ],
    outdir: 'build/preview',
    bundle: true,
    jsx: 'automatic',
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.json',
    ],
    loader: {'.js': 'jsx', '.html': 'copy', '.png': 'dataurl', '.ttf': 'file'},
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env.FIELDLIGHT_PORT_OFFSET': String(PORT_OFFSET),
    },
    banner: {js: 'globalThis.process = {env: {}};'},
    plugins: [stripFlowTypesPlugin],
    logLevel: 'error',
  };
}

/** Serves the browser preview, and rebuilds it on each page load. */
export async function startPreviewServer(): Promise<void> {
  const context = await esbuild.context({
    ...getPreviewBuildOptions('development'),
    write: false,
  });
  await context.serve({host: HOST, port: PORTS.preview});
}

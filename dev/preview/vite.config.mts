import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const ROOT = path.join(import.meta.dirname, '../..');
const WORKLET_SOURCE = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./;

// Libraries ship their own browser builds under these extensions.
const resolve = {
  extensions: [
    '.web.js',
    '.web.ts',
    '.web.tsx',
    '.mjs',
    '.js',
    '.ts',
    '.tsx',
    '.json',
  ],
  // Without `jsnext:main`, moment and its locales share one instance.
  mainFields: ['browser', 'module', 'main'],
};

/** Applies the Babel plugin that Metro applies, which Reanimated requires. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\.vite/},
      code: WORKLET_SOURCE,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: import.meta.dirname,
    appType: 'mpa',
    define,
    plugins: [workletsPlugin],
    resolve: {...resolve, alias: {'react-native': 'react-native-web'}},
    oxc: {jsx: {runtime: 'automatic'}},
    optimizeDeps: {
      rolldownOptions: {
        resolve,
        plugins: [workletsPlugin],
        transform: {define},
      },
    },
    build: {
      outDir: path.join(ROOT, 'build/preview'),
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});

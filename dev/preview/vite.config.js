import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The libraries ship their own browser implementations under these extensions. The app has none.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_SOURCE_PATH =
  /(apps\/mobile\/src|@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/;
const WORKLET_SOURCE_CODE = /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/;

/** Runs the Babel plugin that Metro runs. Without it, animated styles never update. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE_PATH, code: WORKLET_SOURCE_CODE },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code, map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    logLevel: 'error',
    define,
    plugins: [workletsPlugin, react()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: `${import.meta.dirname}/app.html`, moduleTypes: { '.js': 'jsx' } },
    },
  };
});

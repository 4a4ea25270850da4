// Serves or builds the browser preview. PREVIEW_PORT and API_PORT select the ports.
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const apiPort = Number(process.env.API_PORT ?? 8000);

// Libraries ship their own .web.js files. The app has no .web.tsx, so that is not resolved.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Runs the worklets Babel plugin, from which Reanimated's hooks learn their dependencies. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [/packages\/mobile\/src\/.*\.tsx?$/, /@gorhom\/bottom-sheet\/.*\.js$/],
        code: /react-native-reanimated|react-native-gesture-handler|worklet/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // One cache per port lets several previews run from one checkout.
  cacheDir: `../node_modules/.vite/${previewPort}`,
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // The default includes jsnext:main, which loads a second copy of moment without its locales.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  worker: { format: 'es' },
  build: {
    // For an older target, light-dark() is compiled into a form that ignores runtime changes.
    cssTarget: 'chrome123',
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
  },
  server: {
    host: '127.0.0.1',
    port: previewPort,
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${apiPort}`,
        ws: true,
        rewrite: path => path.slice('/api'.length),
      },
    },
  },
  preview: { port: previewPort },
}));

const { readFileSync } = require('node:fs');
const { basename } = require('node:path');
const { build } = require('esbuild');

const mutate = ({ file, from, to }) => ({
  name: 'mutate',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => {
      if (basename(path) !== file) return undefined;
      const source = readFileSync(path, 'utf8');
      if (!source.includes(from)) throw new Error(`${file} no longer contains: ${from}`);
      return { contents: source.replace(from, to), loader: 'ts' };
    });
  },
});

/** The app without its screens, with notifee's real JavaScript. Each call of the result is a new process. */
async function bundleApp(os, mutation) {
  const { outputFiles } = await build({
    entryPoints: [require.resolve('./app-entry')],
    bundle: true,
    write: false,
    format: 'cjs',
    logLevel: 'silent',
    define: { __DEV__: 'false' },
    resolveExtensions: [`.${os}.ts`, `.${os}.js`, '.ts', '.js'],
    external: ['react', 'react-native', 'react-native-ble-plx', 'expo*', '@react-native-async-storage/*'],
    plugins: mutation ? [mutate(mutation)] : [],
  });
  return new Function('module', 'require', 'Date', 'setTimeout', 'clearTimeout', outputFiles[0].text);
}

module.exports = { bundleApp };

import { checkAutolinking, checkBytecodeSize, checkSources } from './bundle-checks.mjs';

const ROOT_DIRECTORY = '/home/dev/esquina';
const PACKAGE_DIRECTORY = `${ROOT_DIRECTORY}/packages/mobile`;

it.each([
  'packages/mobile/dev/main.tsx',
  'packages/mobile/test/setup.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', source => {
  const sources = [`${ROOT_DIRECTORY}/${source}`];
  expect(() => checkSources(sources, PACKAGE_DIRECTORY)).toThrow('development code');
});

it.each(['packages/mobile/src/App.tsx', 'node_modules/library/dev/index.js'])(
  'accepts a bundle that contains %s',
  source => {
    expect(() => checkSources([`${ROOT_DIRECTORY}/${source}`], PACKAGE_DIRECTORY)).not.toThrow();
  },
);

it('accepts bytecode of exactly 7.5 MB', () => {
  expect(() => checkBytecodeSize(7_500_000)).not.toThrow();
});

it('rejects bytecode over 7.5 MB', () => {
  expect(() => checkBytecodeSize(7_500_001)).toThrow('7500001 bytes');
});

it('names the native packages that autolinking skips', () => {
  const dependencies = { maps: { platforms: { ios: {} } }, keychain: { platforms: { ios: null } } };
  const config = { project: { ios: {} }, dependencies };
  expect(() => checkAutolinking(config, ['maps', 'keychain', 'svg'], 'ios')).toThrow(
    'ios: keychain, svg',
  );
});

it('rejects a configuration without the native project', () => {
  const config = { project: { android: null }, dependencies: {} };
  expect(() => checkAutolinking(config, [], 'android')).toThrow('no android project');
});

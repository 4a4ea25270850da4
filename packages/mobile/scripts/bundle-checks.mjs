// The conditions that bundle.mjs enforces. Each function throws when its condition fails.
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test)\/|(^|\/)node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

/**
 * @param {string[]} sources The absolute paths in a bundle's source map.
 * @param {string} packageDirectory
 */
export function checkSources(sources, packageDirectory) {
  const developmentSources = sources
    .map(source => path.relative(packageDirectory, source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle contains development code: ${developmentSources.join(', ')}`);
  }
}

/** @param {number} byteCount */
export function checkBytecodeSize(byteCount) {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The bytecode has ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTES}`);
  }
}

/**
 * @param {{
 *   project: Record<string, unknown>,
 *   dependencies: Record<string, { platforms: Record<string, unknown> }>,
 * }} config The output of `react-native config`.
 * @param {string[]} nativePackageNames
 * @param {string} platform
 */
export function checkAutolinking(config, nativePackageNames, platform) {
  if (!config.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const unlinkedNames = nativePackageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking skips these packages on ${platform}: ${unlinkedNames.join(', ')}`);
  }
}

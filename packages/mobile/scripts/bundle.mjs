// Runs every step of a release build that needs no native SDK: autolinking, codegen, Metro and the
// Hermes compiler. The output goes to packages/mobile/build/release.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { checkAutolinking, checkBytecodeSize, checkSources } from './bundle-checks.mjs';

const require = createRequire(import.meta.url);
const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'build', 'release');
/** @type {Record<string, string>} */
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * Returns the command's standard output. On failure, the thrown error holds both output streams.
 * @param {string[]} args
 */
function runReactNative(args) {
  const cliPath = path.join(findPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: PACKAGE_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/**
 * Searches node_modules directly, because not every package exports its package.json.
 * @param {string} name
 */
function findPackageDirectory(name) {
  const directory = require.resolve
    .paths(name)
    ?.map(modulesDirectory => path.join(modulesDirectory, name))
    .find(existsSync);
  if (directory === undefined) {
    throw new Error(`Package ${name} is not installed`);
  }
  return directory;
}

function listNativePackageNames() {
  return Object.keys(require('../package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(findPackageDirectory(name)).some(fileName => fileName.endsWith('.podspec')),
  );
}

/**
 * Returns the path of the JavaScript bundle.
 * @param {string} platform
 */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle and Xcode: the Hermes compiler makes minification redundant.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources, PACKAGE_DIRECTORY);
  return bundlePath;
}

/**
 * Returns the size of the bytecode in bytes.
 * @param {string} bundlePath
 */
function compileBundle(bundlePath) {
  const compilerPath = `hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.join(findPackageDirectory('hermes-compiler'), compilerPath), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const config = JSON.parse(runReactNative(['config']));
const nativePackageNames = listNativePackageNames();

for (const platform of ['android', 'ios']) {
  checkAutolinking(config, nativePackageNames, platform);
  console.log(`${platform}: ${nativePackageNames.length} native packages autolink`);

  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${codegenDirectory}`]);
  console.log(`${platform}: codegen passes`);

  const byteCount = compileBundle(buildBundle(platform));
  checkBytecodeSize(byteCount);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, no development code`);
}

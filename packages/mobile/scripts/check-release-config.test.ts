import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, 'check-release-config.mjs');
const EXAMPLE_SETTINGS = readFileSync(path.join(__dirname, '../.env.example'), 'utf8');
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'esquina-release-config-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeSettings(apiUrl) {
  const contents = EXAMPLE_SETTINGS.replace('API_URL=', `API_URL=${apiUrl}`).replace(
    'IOS_API_KEY=',
    'IOS_API_KEY=key',
  );
  writeFileSync(path.join(directory, '.env'), contents);
}

function runCheck(platform) {
  const options = { cwd: directory, env: {}, encoding: 'utf8' };
  const { status, stderr } = spawnSync(process.execPath, [SCRIPT_PATH, platform], options);
  return { status, stderr };
}

it('accepts an HTTPS API with the Maps key of the platform', () => {
  writeSettings('https://api.example.test');
  expect(runCheck('ios')).toEqual({ status: 0, stderr: '' });
});

it('rejects an HTTP API', () => {
  writeSettings('http://api.example.test');
  expect(runCheck('ios')).toEqual({ status: 1, stderr: expect.stringContaining('API_URL') });
});

it('rejects an empty Maps key', () => {
  writeSettings('https://api.example.test');
  expect(runCheck('android')).toEqual({
    status: 1,
    stderr: expect.stringContaining('GOOGLE_MAPS_ANDROID_API_KEY'),
  });
});

it('rejects a missing .env', () => {
  expect(runCheck('ios')).toEqual({ status: 1, stderr: expect.stringContaining('API_URL') });
});

// The identifiers that the JavaScript shares with the native projects, which no compiler compares.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { name as appName } from '../../../app.json';
import { fonts } from '../../theme/tokens';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotification';
import { REDIRECT_URI } from './auth';

jest.mock('react-native-app-auth', () => ({}));

const resolvePath = relativePath => path.join(__dirname, '../../..', relativePath);
const readFile = relativePath => readFileSync(resolvePath(relativePath), 'utf8');
const listUsageKeys = contents => contents.match(/NS\w+UsageDescription/g).sort();

const infoPlist = readFile('ios/Esquina/Info.plist');
const [redirectScheme] = REDIRECT_URI.split(':');

it('registers the redirect scheme on Android', () => {
  expect(readFile('android/app/build.gradle')).toContain(
    `appAuthRedirectScheme: "${redirectScheme}"`,
  );
});

it('registers the redirect scheme on iOS', () => {
  const [, scheme] = infoPlist.match(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.*?)</);
  expect(scheme).toBe(redirectScheme);
});

it.each([
  'android/app/src/main/java/org/esquina/app/MainActivity.kt',
  'ios/Esquina/AppDelegate.swift',
])('starts the registered component in %s', filePath => {
  expect(readFile(filePath)).toContain(`"${appName}"`);
});

it.each(Object.values(fonts))('links the font %s', fontFamily => {
  expect(existsSync(resolvePath(`src/assets/fonts/${fontFamily}.ttf`))).toBe(true);
  expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  expect(readFile('ios/Esquina.xcodeproj/project.pbxproj')).toContain(
    `${fontFamily}.ttf in Resources */,`,
  );
});

it('has the drawable of the notification icon', () => {
  const { smallIcon } = ANDROID_NOTIFICATION_DEFAULTS;
  expect(existsSync(resolvePath(`android/app/src/main/res/drawable/${smallIcon}.xml`))).toBe(true);
});

it.each(['en', 'es'])('has every iOS permission text in %s', language => {
  const translations = readFile(`ios/Esquina/${language}.lproj/InfoPlist.strings`);
  expect(listUsageKeys(translations)).toEqual(listUsageKeys(infoPlist));
});

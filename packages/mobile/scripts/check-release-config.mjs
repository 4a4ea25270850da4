// Fails a release build whose .env would ship a broken or unencrypted app.
// Gradle and Xcode run it in packages/mobile: node scripts/check-release-config.mjs android|ios
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

// ENVFILE is react-native-config's way to select another file.
const envFile = process.env.ENVFILE || '.env';
const contents = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';
const settings = /** @type {Record<string, string | undefined>} */ (parseEnv(contents));
const mapsKeyName = `GOOGLE_MAPS_${process.argv[2]?.toUpperCase()}_API_KEY`;

if (!settings.API_URL?.startsWith('https://')) {
  console.error(
    `error: API_URL in ${envFile} must start with https://, got "${settings.API_URL ?? ''}"`,
  );
  process.exitCode = 1;
}
if (!settings[mapsKeyName]) {
  console.error(`error: ${mapsKeyName} is not set in ${envFile}`);
  process.exitCode = 1;
}

// Build-time settings from packages/mobile/.env. See .env.example.
import Config from 'react-native-config';

// scripts/check-release-config.mjs fails a release build that would use this default.
const DEFAULT_API_URL = 'http://localhost:8000';

export function getApiUrl(): string {
  return (Config.API_URL || DEFAULT_API_URL).replace(/\/+$/, '');
}

export function getSentryDsn(): string | null {
  return Config.SENTRY_DSN || null;
}

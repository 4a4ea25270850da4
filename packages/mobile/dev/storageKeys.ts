// The sessionStorage keys of the fakes. End-to-end tests set them before the app loads.
export const STORAGE_KEYS = {
  sessionToken: 'device.sessionToken',
  signedOutTokens: 'device.signedOutTokens',
  location: 'device.locationPermission',
  notifications: 'device.notificationsPermission',
  hasBasemap: 'device.hasBasemap',
} as const;

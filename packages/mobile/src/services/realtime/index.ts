export * from './cacheUpdates';
export * from './connection';
export * from './messages';

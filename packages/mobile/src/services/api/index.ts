export { generatedApi as api } from './generated';
export const CACHE_RETENTION_SECONDS = 14 * 24 * 60 * 60;
export const isPersistedEndpoint = (name: string) => name === 'getMe';
export * from './errors';
export type * from './generated';
export * from './pagination';

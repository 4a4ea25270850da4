// The API client: generated.ts, extended by customEndpoints.ts, with the rules of cachePolicy.ts.

export type { CacheTag } from './baseApi';
export * from './cachePolicy';
export * from './cacheSelectors';
export * from './errors';
export type * from './generated';
export * from './pagination';

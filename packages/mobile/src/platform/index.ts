// The device interfaces. Their phone implementations are in ./native, which only index.js imports.
export * from './auth';
export type * from './common';
export type * from './device';
export type * from './dialogs';
export * from './location';
export type * from './map';
export * from './notifications';
export type * from './pickers';
export * from './PlatformContext';
export type * from './sharing';
export type * from './storage';
export type * from './types';

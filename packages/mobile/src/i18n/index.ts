export * from './calendar';
export * from './formatters';
export * from './instance';
export * from './types';

export * from './calendar';
export * from './formatters';
export * from './instance';
export * from './textLength';
export * from './types';
export * from './useClockValue';

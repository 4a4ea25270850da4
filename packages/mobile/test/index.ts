export * from './createTestPlatform';
export * from './factories';
export * from './http';
export * from './places';
export * from './render';
export * from './rides';

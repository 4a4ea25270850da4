export * from './connectivitySlice';
export * from './createAppStore';
export * from './driverLocationSlice';
export * from './hooks';
export * from './preferencesSlice';
export type { RootState } from './rootReducer';
export * from './sessionSlice';
export * from './sessionThunks';

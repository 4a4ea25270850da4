import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, for example after a notification press. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

// The date and time picker that each operating system's users know.
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../pickers';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}

// Android's date and time dialogs. Their month and day names follow the system language.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../pickers';
import { formatWallClock, parseDateBounds, parseWallClock } from './wallClock';

export function AndroidPickerDialog(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleConfirm = useEffectEvent((date: Date) =>
    props.onConfirm(formatWallClock(mode, date)),
  );
  const handleCancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseWallClock(mode, props.value),
      ...parseDateBounds(props),
      minuteInterval: props.minuteInterval,
      is24Hour: false,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  // The library's own component reopens the dialog, and so resets the user's selection, whenever
  // a callback changes identity.
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

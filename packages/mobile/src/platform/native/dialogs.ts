// System alert dialogs as promises.
import { Alert } from 'react-native';

import type { DialogService } from '../dialogs';

export const dialogs: DialogService = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};

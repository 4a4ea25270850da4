import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { usePlatform, type DateTimePickerProps as PlatformPickerProps } from '../../platform';
import { useTheme } from '../../theme';

export type DateTimePickerProps = Omit<
  PlatformPickerProps,
  'confirmLabel' | 'cancelLabel' | 'language' | 'colorScheme'
>;

/** The system picker in the app's language and theme. It is open while mounted. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { DateTimePicker: PlatformPicker } = usePlatform();
  const language = useLanguage();
  const { scheme } = useTheme();
  return (
    <PlatformPicker
      {...props}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      language={language}
      colorScheme={scheme}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, useActionMenu } from '../../components';
import { LANGUAGE_NAMES, LANGUAGES, useFormatters, useLanguage } from '../../i18n';
import type { RootNavigation } from '../../navigation/types';
import {
  selectAppearance,
  setAppearance,
  setLanguage,
  useAppDispatch,
  useAppSelector,
} from '../../store';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

/** Language, appearance and fuel price. */
export function PreferenceRows({ fuelPrice }: { fuelPrice: string }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const { formatMoney } = useFormatters();
  const language = useLanguage();
  const appearance = useAppSelector(selectAppearance);

  const showLanguageMenu = (): void =>
    showMenu({
      title: t('language'),
      actions: LANGUAGES.map(value => ({
        label: LANGUAGE_NAMES[value],
        isSelected: value === language,
        onPress: () => dispatch(setLanguage(value)),
      })),
    });

  const showAppearanceMenu = (): void =>
    showMenu({
      title: t('appearance.title'),
      actions: APPEARANCE_OPTIONS.map(({ value, icon }) => ({
        label: t(`appearance.${value}`),
        icon,
        isSelected: value === appearance,
        onPress: () => dispatch(setAppearance(value)),
      })),
    });

  return (
    <ListGroup>
      <ListRow
        icon={Languages}
        title={t('language')}
        value={LANGUAGE_NAMES[language]}
        onPress={showLanguageMenu}
      />
      <ListRow
        icon={Moon}
        title={t('appearance.title')}
        value={t(`appearance.${appearance}`)}
        onPress={showAppearanceMenu}
      />
      <ListRow
        icon={Fuel}
        title={t('fuelPrice.title')}
        value={t('fuelPrice.value', { price: formatMoney(fuelPrice) })}
        onPress={() => navigation.navigate('FuelPrice')}
      />
    </ListGroup>
  );
}

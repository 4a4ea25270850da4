import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components';

/** Returns the props of the button that opens an empty trip form. */
export function usePostTripAction(): ButtonProps {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return {
    label: t('postTrip'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => navigation.navigate('TripForm'),
  };
}

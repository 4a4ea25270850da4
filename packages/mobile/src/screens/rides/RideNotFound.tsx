import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../components';
import type { RootNavigation } from '../../navigation/types';

export function RideNotFound() {
  const { t } = useTranslation('rides');
  const navigation = useNavigation<RootNavigation>();
  return (
    <NotFoundState
      title={t('ride.notFoundTitle')}
      message={t('ride.notFoundMessage')}
      action={{
        label: t('ride.seeRides'),
        variant: 'tinted',
        onPress: () => navigation.popTo('Tabs', { screen: 'Rides' }),
      }}
    />
  );
}

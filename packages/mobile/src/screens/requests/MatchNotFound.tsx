import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../components';
import type { RootNavigation } from '../../navigation/types';

/** The state of a trip that was deleted, paused or edited so that it no longer matches. */
export function MatchNotFound() {
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  const openMatches = (): void =>
    navigation.popTo('Tabs', { screen: 'Trips', params: { list: 'matches' } });
  return (
    <NotFoundState
      title={t('tripDetail.notFoundTitle')}
      message={t('tripDetail.notFoundMessage')}
      action={{ label: t('tripDetail.notFoundAction'), variant: 'tinted', onPress: openMatches }}
    />
  );
}

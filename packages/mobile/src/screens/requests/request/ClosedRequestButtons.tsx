import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import type { RideRequest } from '../../../services/api';
import { findCurrentRide } from './findCurrentRide';

/** The next steps after a request is closed: its ride, its replacement or other matches, and its list. */
export function ClosedRequestButtons({ request }: { request: RideRequest }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  const ride = findCurrentRide(request);
  const openMatches = (): void =>
    navigation.popTo('Tabs', { screen: 'Trips', params: { list: 'matches' } });
  const openList = (): void =>
    navigation.popTo('Tabs', { screen: 'Requests', params: { direction: request.direction } });

  function getMainAction(): { label: string; onPress: () => void } {
    const { replacedById } = request;
    if (ride) {
      const onPress = (): void => navigation.navigate('Ride', { rideId: ride.id });
      return { label: t('detail.openRide'), onPress };
    }
    if (replacedById) {
      const onPress = (): void => navigation.replace('RequestDetail', { requestId: replacedById });
      return { label: t('detail.openReplacement'), onPress };
    }
    return { label: t('list.emptyAction'), onPress: openMatches };
  }

  return (
    <>
      <Button {...getMainAction()} />
      <Button variant="text" label={t('detail.openList')} onPress={openList} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, CountBadge, ListRow } from '../../../components';
import { useUserName } from '../../../hooks';
import { addDays, capitalizeText, useFormatters } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import type { RideRequest } from '../../../services/api';
import { useUnreadCount } from '../../chat';
import { findCurrentRide } from './findCurrentRide';

/** A request that is no longer pending. It opens its ride if it has one, otherwise its chat. */
export function ClosedRequestRow({ request }: { request: RideRequest }) {
  const { id: requestId, neighbor, status, rides } = request;
  const { t } = useTranslation(['requests', 'rides']);
  const navigation = useNavigation<RootNavigation>();
  const { formatDateRange } = useFormatters();
  const name = useUserName()(neighbor);
  const unreadCount = useUnreadCount(requestId);
  const ride = findCurrentRide(request);
  const rideDates = ride ? rides.map(({ rideDate }) => rideDate) : request.rideDates;
  const meetDates = rideDates.map(date => addDays(date, request.meetDayOffset));
  const [firstDate, lastDate] = [meetDates[0], meetDates.at(-1)];

  const openRequest = (): void => {
    if (ride) navigation.navigate('Ride', { rideId: ride.id });
    else navigation.navigate(neighbor ? 'Chat' : 'RequestDetail', { requestId });
  };

  return (
    <ListRow
      leading={<Avatar user={neighbor} />}
      title={name}
      titleVariant="bodyStrong"
      subtitle={firstDate && lastDate && capitalizeText(formatDateRange(firstDate, lastDate))}
      value={
        <Badge
          tone={status === 'accepted' ? 'success' : 'neutral'}
          label={t(`statuses.${status}`)}
        />
      }
      trailing={
        unreadCount > 0 && (
          <View accessible role="img" aria-label={t('rides:unread', { count: unreadCount })}>
            <CountBadge count={unreadCount} />
          </View>
        )
      }
      hasChevron={false}
      onPress={openRequest}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListRow } from '../../../components';
import { useUserName } from '../../../hooks';
import { addDays, capitalizeText, useFormatters } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import type { RideRequest } from '../../../services/api';
import { UnreadBadge, useUnreadCount } from '../../chat';
import { findCurrentRide } from './findCurrentRide';
import { findPartialAcceptance } from './findPartialAcceptance';

/** A request that is no longer pending. It opens its ride if it has one, otherwise its chat. */
export function ClosedRequestRow({ request }: { request: RideRequest }) {
  const { id: requestId, neighbor, status, rideDates, rides } = request;
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  const { formatDateRange, formatDayList } = useFormatters();
  const name = useUserName()(neighbor);
  const unreadCount = useUnreadCount(requestId);
  const ride = findCurrentRide(request);
  const partialAcceptance = findPartialAcceptance(request);
  const meetDates = rideDates.map(date => addDays(date, request.meetDayOffset));
  const [firstDate, lastDate] = [meetDates[0], meetDates.at(-1)];
  const subtitleLines = [
    firstDate && lastDate && capitalizeText(formatDateRange(firstDate, lastDate)),
  ];
  if (partialAcceptance) {
    subtitleLines.push(
      t('list.acceptedDates', { dates: formatDayList(partialAcceptance.acceptedDates) }),
      t('list.unacceptedDates', { dates: formatDayList(partialAcceptance.unacceptedDates) }),
    );
  }

  const openRequest = (): void => {
    if (ride) navigation.navigate('Ride', { rideId: ride.id });
    else navigation.navigate(neighbor ? 'Chat' : 'RequestDetail', { requestId });
  };

  return (
    <ListRow
      leading={<Avatar user={neighbor} />}
      title={name}
      titleVariant="bodyStrong"
      subtitle={subtitleLines.join('\n')}
      value={
        partialAcceptance ? (
          <Badge
            tone="warning"
            label={t('list.partlyAccepted', {
              acceptedCount: rides.length,
              dateCount: rideDates.length,
            })}
          />
        ) : (
          <Badge
            tone={status === 'accepted' ? 'success' : 'neutral'}
            label={t(`statuses.${request.replacedById ? 'replaced' : status}`)}
          />
        )
      }
      trailing={<UnreadBadge count={unreadCount} />}
      hasChevron={false}
      onPress={openRequest}
    />
  );
}

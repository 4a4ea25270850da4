import Armchair from 'lucide-react-native/icons/armchair';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Card, RouteSummary, Row, Stack, Text } from '../../components';
import { useIsLargeText } from '../../hooks';
import { getServiceDate, parseDate, useFormatters } from '../../i18n';
import type { Match, PublicUser } from '../../services/api';
import { TripDays } from './TripDays';

interface MatchCardProps {
  match: Match;
  onPress: () => void;
}

/** A neighbor's matching trip, with the most that its rider would owe. */
export function MatchCard({ match, onPress }: MatchCardProps) {
  const { neighbor, trip } = match;
  const { t } = useTranslation('trips');
  const { formatMoney, formatTimeWindow } = useFormatters();
  const history = useHistoryLabel(neighbor);
  const isLargeText = useIsLargeText();
  const share = (
    <>
      <Text variant="header">{formatMoney(match.maxShare)}</Text>
      <Text variant="caption" color="textMuted">
        {t(`match.shareCaptions.${trip.role}`)}
      </Text>
    </>
  );

  return (
    <Card onPress={onPress}>
      <Row gap="m" align="flex-start">
        <Avatar user={neighbor} />
        <Stack flex={1} style={styles.neighbor}>
          <Text variant="bodyStrong">{neighbor.firstName}</Text>
          <Text variant="caption" color="textMuted">
            {`${t(`match.roles.${trip.role}`)} · ${history}`}
          </Text>
          {isLargeText && (
            <Row isWrapping gap="s" align="baseline">
              {share}
            </Row>
          )}
        </Stack>
        {!isLargeText && <Stack align="flex-end">{share}</Stack>}
      </Row>
      <RouteSummary
        origin={{ title: trip.originArea }}
        destination={{ title: trip.destArea }}
        trailing={
          <Text variant="smallStrong">{formatTimeWindow(trip.windowStart, trip.windowEnd)}</Text>
        }
      />
      <Row isWrapping gap="s" justify="space-between">
        <TripDays schedule={trip} />
        <Badge
          tone="success"
          icon={Armchair}
          label={t(trip.role === 'driver' ? 'match.seatsFree' : 'match.ownSeatsFree', {
            count: match.seatsFree,
          })}
        />
      </Row>
    </Card>
  );
}

/** Returns the most specific fact that exists: rides together, all rides, or the join date. */
function useHistoryLabel({
  ridesTogetherCount,
  completedRideCount,
  joinedMonth,
}: PublicUser): string {
  const { t } = useTranslation('trips', { keyPrefix: 'match' });
  const { formatMonth } = useFormatters();
  if (ridesTogetherCount > 0) return t('ridesTogether', { count: ridesTogetherCount });
  if (completedRideCount > 0) return t('rides', { count: completedRideCount });
  const joinedYear = parseDate(joinedMonth).year();
  const isCurrentYear = joinedYear === parseDate(getServiceDate()).year();
  return t('joined', { period: isCurrentYear ? formatMonth(joinedMonth) : joinedYear });
}

// Aligns the name and the caption with the two lines of the share.
const styles = StyleSheet.create({ neighbor: { gap: 2, paddingTop: 2 } });

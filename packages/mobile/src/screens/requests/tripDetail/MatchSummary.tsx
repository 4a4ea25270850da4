import Armchair from 'lucide-react-native/icons/armchair';
import { useTranslation } from 'react-i18next';

import { Badge, Card, RouteSummary, Row, Stack, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { Match } from '../../../services/api';
import { TripDays } from '../../trips';
import { NeighborFacts, NeighborHeader } from '../NeighborProfile';

/** A match's neighbor, route, schedule and estimated share. */
export function MatchSummary({ match }: { match: Match }) {
  const { neighbor, trip, seatsFree } = match;
  const { t } = useTranslation(['requests', 'trips']);
  const { formatMoney, formatTimeWindow } = useFormatters();
  const seatsKey = trip.role === 'driver' ? 'seatsFree' : 'ownSeatsFree';

  return (
    <>
      <NeighborHeader neighbor={neighbor} neighborRole={trip.role} />
      <Card>
        <RouteSummary
          origin={{
            title: trip.originArea,
            subtitle: t(`tripDetail.originDistances.${match.originDistance}`),
          }}
          destination={{
            title: trip.destArea,
            subtitle: t(`tripDetail.destDistances.${match.destDistance}`),
          }}
          trailing={
            <Text variant="smallStrong">{formatTimeWindow(trip.windowStart, trip.windowEnd)}</Text>
          }
        />
        <Row isWrapping gap="s" justify="space-between">
          <TripDays schedule={trip} />
          <Badge
            icon={Armchair}
            tone={seatsFree > 0 ? 'success' : 'warning'}
            label={
              seatsFree > 0
                ? t(`trips:match.${seatsKey}`, { count: seatsFree })
                : t('tripDetail.noSeats')
            }
          />
        </Row>
      </Card>
      <NeighborFacts neighbor={neighbor} neighborRole={trip.role} />
      <Row accessible gap="m">
        <Stack flex={1}>
          <Text variant="bodyStrong">{t(`tripDetail.shareTitles.${trip.role}`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(seatsFree > 1 ? 'tripDetail.shareCaption' : 'tripDetail.lastSeatShareCaption')}
          </Text>
        </Stack>
        <Text variant="title">{formatMoney(match.maxShare)}</Text>
      </Row>
    </>
  );
}

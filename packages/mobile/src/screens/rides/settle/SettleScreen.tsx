// One ride's cost split: the share, its arithmetic and its settlement.

import HandCoins from 'lucide-react-native/icons/hand-coins';

import { Header, NotFoundState, Notice, QueryContent, Screen, Text } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { getOccurrence, getUnsettledRides } from '../occurrences';
import { RideNotFound } from '../RideNotFound';
import { SummarySkeleton } from '../SummaryCard';
import { useRide } from '../useRide';
import { useRideText } from '../useRideText';
import { CostBreakdown } from './CostBreakdown';
import { SettleButton } from './SettleButton';
import { SettlementNotices } from './SettlementNotices';
import { ShareCard } from './ShareCard';
import { ShareList } from './ShareList';

export function SettleScreen({ route }: RootScreenProps<'Settle'>) {
  const { t } = useRideText();
  const query = useRide(route.params.rideId);
  const { currentData } = query;
  const rides =
    currentData && currentData.state !== 'cancelled' ? getOccurrence(currentData) : null;
  const unsettledRides = rides && getUnsettledRides(rides);
  const hint = rides?.some(ride => ride.state !== 'ended') && (
    <Text variant="caption" color="textMuted" align="center">
      {t('settle.afterRide')}
    </Text>
  );

  return (
    <Screen
      query={query}
      header={<Header title={t('settle.title')} />}
      footer={unsettledRides ? <SettleButton rides={unsettledRides} /> : hint}
    >
      <QueryContent query={query} skeleton={<SummarySkeleton />} notFound={<RideNotFound />}>
        {ride =>
          rides ? (
            <>
              <ShareCard rides={rides} />
              <SettlementNotices rides={rides} />
              <CostBreakdown ride={ride} />
              <ShareList rides={rides} />
              <Notice icon={HandCoins} message={t('settle.noFees')} />
            </>
          ) : (
            <NotFoundState title={t('headline.cancelled')} message={t('ride.nothingOwed')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

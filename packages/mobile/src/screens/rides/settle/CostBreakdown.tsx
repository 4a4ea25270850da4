import { ListGroup, Section } from '../../../components';
import type { Ride } from '../../../services/api';
import { useRideText } from '../useRideText';
import { AmountRow } from './AmountRow';

/** The arithmetic behind the trip's total, as the server computed it. */
export function CostBreakdown({ ride }: { ride: Ride }) {
  const { t, formatDistance, formatMoney, formatNumber } = useRideText();
  const { mpg, fuelPricePerGal, wearPerMile, fuelCost, wearCost } = ride.costSplit;
  const distance = formatDistance(ride.distanceMiles);

  return (
    <Section title={t('settle.breakdown')}>
      <ListGroup>
        <AmountRow
          title={t('settle.fuel')}
          subtitle={t('settle.fuelFormula', {
            distance,
            mpg: formatNumber(mpg),
            price: formatMoney(fuelPricePerGal),
          })}
          amount={fuelCost}
        />
        <AmountRow
          title={t('settle.wear')}
          subtitle={t('settle.wearFormula', { distance, price: formatMoney(wearPerMile) })}
          amount={wearCost}
        />
        <AmountRow
          title={t('settle.total')}
          titleVariant="bodyStrong"
          subtitle={t('settle.estimatedDistance')}
          amount={ride.costTotal}
        />
      </ListGroup>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';

import { DateTile } from '../../../components';
import { capitalizeText, getServiceDate } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import type { Balance, BalanceRide } from '../../../services/api';
import { getBalanceDirection } from '../balances';
import { joinParts, useRideText } from '../useRideText';
import { AmountRow } from './AmountRow';

export function BalanceRideRow({ balance, ride }: { balance: Balance; ride: BalanceRide }) {
  const { t, formatTimestampTime, getNameInSentence } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const isDriver = ride.role === 'driver';
  // A ride that the debtor drove is negative, so that the rows add up to the displayed amount.
  const isDeducted = isDriver === (getBalanceDirection(balance) === 'payable');
  const name = getNameInSentence(balance.neighbor);

  return (
    <AmountRow
      leading={<DateTile date={getServiceDate(ride.meetAt)} />}
      title={
        isDriver ? t('balance.youDrove') : capitalizeText(t('balance.neighborDrove', { name }))
      }
      titleVariant="smallStrong"
      subtitle={joinParts(formatTimestampTime(ride.meetAt), t('toArea', { area: ride.destArea }))}
      amount={isDeducted ? `-${ride.shareEach}` : ride.shareEach}
      hasChevron={false}
      onPress={() => navigation.navigate('Settle', { rideId: ride.id })}
    />
  );
}

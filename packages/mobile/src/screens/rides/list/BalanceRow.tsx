import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';

import { IconCircle, ListRow } from '../../../components';
import { capitalizeText } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import type { Balance } from '../../../services/api';
import { getAbsoluteAmount, getBalanceDirection } from '../balances';
import { useRideText } from '../useRideText';

export function BalanceRow({ balance }: { balance: Balance }) {
  const { t, formatDay, formatMoney, getNameInSentence } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const direction = getBalanceDirection(balance);
  const [firstRide] = balance.rides;

  return (
    <ListRow
      leading={<IconCircle icon={Fuel} tone={direction === 'payable' ? 'primary' : 'success'} />}
      title={capitalizeText(
        t(`balance.summary.${direction}`, {
          name: getNameInSentence(balance.neighbor),
          amount: formatMoney(getAbsoluteAmount(balance)),
        }),
      )}
      titleVariant="bodyStrong"
      subtitle={
        firstRide &&
        t('balance.since', { count: balance.rides.length, date: formatDay(firstRide.meetAt) })
      }
      onPress={() => navigation.navigate('Balance', { balanceId: balance.id })}
    />
  );
}

import { useAnnouncement } from '../../../hooks';
import { capitalizeText } from '../../../i18n';
import type { Balance } from '../../../services/api';
import { getAbsoluteAmount, getBalanceDirection } from '../balances';
import { SettlementBadge } from '../RideStatusBadge';
import { SummaryCard } from '../SummaryCard';
import { useRideText } from '../useRideText';

export function BalanceCard({ balance, isSettled }: { balance: Balance; isSettled: boolean }) {
  const { t, formatMoney, getNameInSentence } = useRideText();
  const name = getNameInSentence(balance.neighbor);
  const direction = isSettled ? 'zero' : getBalanceDirection(balance);
  const settledMessage = t('balance.settled', { count: balance.rides.length });
  useAnnouncement(isSettled ? settledMessage : undefined);

  function getPaymentMessage(): string {
    if (!balance.neighbor) return t('settle.formerMember');
    if (new Set(balance.rides.map(ride => ride.role)).size > 1) return t('balance.net');
    if (direction === 'payable') return t('settle.pay', { name });
    return t('settle.collect', { names: name, count: 1 });
  }

  return (
    <SummaryCard
      label={capitalizeText(t(`balance.heading.${direction}`, { name }))}
      amount={formatMoney(getAbsoluteAmount(balance))}
      message={isSettled ? settledMessage : getPaymentMessage()}
      badge={<SettlementBadge isSettled={isSettled} />}
    />
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow, Notice, RowSkeletons, Section } from '../../components';
import { useUserName } from '../../hooks';
import { useFormatters } from '../../i18n';
import { api, type Balance } from '../../services/api';
import { getAbsoluteAmount, getBalanceDirection } from '../rides';

const BALANCE_TEXT_KEYS = {
  payable: 'deletion.debit',
  receivable: 'deletion.credit',
  zero: 'deletion.even',
} as const;

/** Lists the open balances before an account is deleted; renders nothing when there are none. */
export function UnsettledWarning() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatMoney } = useFormatters();
  const getUserName = useUserName();
  const { currentData, isError, refetch } = api.useListBalancesQuery();

  const describeBalance = (balance: Balance): string =>
    t(BALANCE_TEXT_KEYS[getBalanceDirection(balance)], {
      amount: formatMoney(getAbsoluteAmount(balance)),
    });

  if (isError) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('deletion.unsettledUnknown')}
        action={{ label: t('common:actions.retry'), onPress: refetch }}
      />
    );
  }
  if (!currentData) return <RowSkeletons count={1} />;
  const balances = currentData.items;
  if (balances.length === 0) return null;

  const rideCount = balances.flatMap(balance => balance.rides).length;
  return (
    <Section title={t('deletion.unsettledTitle')}>
      <Notice
        isAlert
        tone="warning"
        icon={TriangleAlert}
        message={t('deletion.unsettled', { count: rideCount })}
      />
      <ListGroup>
        {balances.map(balance => (
          <ListRow
            key={balance.id}
            leading={<Avatar user={balance.neighbor} size={36} />}
            title={getUserName(balance.neighbor)}
            value={describeBalance(balance)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

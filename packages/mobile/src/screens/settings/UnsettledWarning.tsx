import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow, Notice, RowSkeletons, Section } from '../../components';
import { useUserName } from '../../hooks';
import { useFormatters } from '../../i18n';
import { api } from '../../services/api';

/** Lists the open balances before an account is deleted; renders nothing when there are none. */
export function UnsettledWarning() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatMoney } = useFormatters();
  const getUserName = useUserName();
  const { currentData, isError, refetch } = api.useListBalancesQuery();

  const describeAmount = (signedAmount: string): string => {
    if (Number(signedAmount) === 0) return t('deletion.even');
    const amount = formatMoney(signedAmount.replace('-', ''));
    return t(Number(signedAmount) > 0 ? 'deletion.credit' : 'deletion.debit', { amount });
  };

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
        {balances.map(({ id, neighbor, amount }) => (
          <ListRow
            key={id}
            leading={<Avatar user={neighbor} size={36} />}
            title={getUserName(neighbor)}
            value={describeAmount(amount)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

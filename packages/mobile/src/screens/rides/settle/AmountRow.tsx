import type { ComponentProps } from 'react';

import { ListRow, Text } from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { useFormatters } from '../../../i18n';

type AmountRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing'> & { amount: string };

export function AmountRow({ amount, ...row }: AmountRowProps) {
  const { formatMoney } = useFormatters();
  const isStacked = useIsLargeText() && !row.value;
  const text = <Text variant="bodyStrong">{formatMoney(amount)}</Text>;
  return isStacked ? <ListRow {...row} value={text} /> : <ListRow {...row} trailing={text} />;
}

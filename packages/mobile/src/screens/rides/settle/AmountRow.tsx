import type { ComponentProps } from 'react';

import { ListRow, Text } from '../../../components';
import { useFormatters } from '../../../i18n';

type AmountRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing'> & { amount: string };

export function AmountRow({ amount, ...row }: AmountRowProps) {
  const { formatMoney } = useFormatters();
  return <ListRow {...row} trailing={<Text variant="bodyStrong">{formatMoney(amount)}</Text>} />;
}

// The net amount between the user and one neighbor, with the rides that it consists of.

import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';

import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  ListGroupItem,
  Notice,
  PagedList,
  replaceQueryItems,
  Screen,
  SectionHeader,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { SummarySkeleton } from '../SummaryCard';
import { useRideText } from '../useRideText';
import { BalanceCard } from './BalanceCard';
import { BalanceRideRow } from './BalanceRideRow';
import { useBalance } from './useBalance';

export function BalanceScreen({ navigation, route }: RootScreenProps<'Balance'>) {
  const { t, formatDay } = useRideText();
  const { query, balance, isSettled, ...settlement } = useBalance(route.params.balanceId);
  const rides = balance?.rides ?? [];
  const doneAction = { label: t('common:actions.done'), onPress: () => navigation.goBack() };

  const footer = balance && (
    <>
      <ErrorNotice message={settlement.errorMessage} onRetry={settlement.retryRequest} />
      {isSettled ? (
        <>
          <Button
            requiresNetwork
            variant="text"
            icon={Undo2}
            label={t('common:actions.undo')}
            onPress={() => settlement.undoSettlement(balance)}
          />
          <Button {...doneAction} />
        </>
      ) : (
        <Button
          requiresNetwork
          icon={Check}
          label={t('balance.settleAll', { count: rides.length })}
          isLoading={settlement.isPending}
          onPress={() => settlement.markSettled(balance)}
        />
      )}
    </>
  );

  return (
    <Screen
      query={query}
      isScrollable={false}
      header={<Header title={t('balance.title')} />}
      footer={footer}
    >
      <PagedList
        query={replaceQueryItems(query, rides)}
        hasItemGap={false}
        getItemKey={ride => ride.id}
        skeleton={<SummarySkeleton />}
        header={balance && <BalanceCard balance={balance} isSettled={isSettled} />}
        footer={balance && <Notice icon={HandCoins} message={t('settle.noFees')} />}
        empty={
          <EmptyState
            illustration="car"
            title={t('balance.emptyTitle')}
            message={t('balance.emptyMessage')}
            action={{ ...doneAction, variant: 'tinted' }}
          />
        }
        renderItem={(ride, index) => (
          <>
            {index === 0 && (
              <SectionHeader
                title={t('balance.since', { count: rides.length, date: formatDay(ride.meetAt) })}
              />
            )}
            <ListGroupItem isFirst={index === 0} isLast={index === rides.length - 1}>
              {balance && <BalanceRideRow balance={balance} ride={ride} />}
            </ListGroupItem>
          </>
        )}
      />
    </Screen>
  );
}

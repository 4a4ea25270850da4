// The Requests tab.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  LargeHeader,
  ListGroupItem,
  PagedList,
  Screen,
  SectionHeader,
  UnderlinedTabs,
} from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { api, REQUEST_DIRECTIONS, type RideRequest } from '../../services/api';
import { spacing } from '../../theme';
import { ClosedRequestRow } from './request/ClosedRequestRow';
import { PendingRequestCard } from './request/PendingRequestCard';

export function RequestsScreen({ navigation, route }: TabScreenProps<'Requests'>) {
  const { t } = useTranslation(['requests', 'common']);
  const direction = route.params?.direction ?? 'incoming';
  const query = api.useListRequestPagesInfiniteQuery({ direction });
  const badges = api.endpoints.getBadges.useQueryState().data;
  const tabs = REQUEST_DIRECTIONS.map(value => ({
    value,
    label: t(`list.directions.${value}`),
    count: value === 'incoming' ? badges?.pendingRequestCount : undefined,
  }));

  return (
    <Screen
      query={query}
      isScrollable={false}
      header={
        <LargeHeader title={t('common:tabs.requests')}>
          <UnderlinedTabs
            tabs={tabs}
            value={direction}
            onChange={value => navigation.setParams({ direction: value })}
          />
        </LargeHeader>
      }
    >
      <PagedList
        key={direction}
        query={query}
        hasItemGap={false}
        getItemKey={({ id }) => id}
        getItemType={({ status }) => (status === 'pending' ? 'pending' : 'closed')}
        renderItem={renderRequest}
        empty={
          <EmptyState
            illustration="envelope"
            title={t(`list.emptyTitles.${direction}`)}
            message={t(`list.emptyMessages.${direction}`)}
            action={{
              label: t('list.emptyAction'),
              onPress: () => navigation.navigate('Trips', { list: 'matches' }),
            }}
          />
        }
      />
    </Screen>
  );
}

/** The server lists pending requests first; the rest form one group below them. */
function renderRequest(
  request: RideRequest,
  index: number,
  requests: readonly RideRequest[],
): ReactElement {
  if (request.status === 'pending') {
    return (
      <View style={styles.card}>
        {/* The key keeps a recycled card from inheriting another request's date selection. */}
        <PendingRequestCard key={request.id} request={request} />
      </View>
    );
  }
  const isFirst = index === 0 || requests[index - 1]?.status === 'pending';
  return (
    <View>
      {isFirst && <EarlierHeader />}
      <ListGroupItem isFirst={isFirst} isLast={index === requests.length - 1}>
        <ClosedRequestRow request={request} />
      </ListGroupItem>
    </View>
  );
}

function EarlierHeader() {
  const { t } = useTranslation('requests');
  return <SectionHeader title={t('list.earlier')} />;
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.m },
});

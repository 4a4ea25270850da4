import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ListGroupItem,
  PagedList,
  replaceQueryItems,
  SectionHeader,
  type EmptyStateProps,
  type PagedQueryResult,
} from '../../../components';
import { getServiceDate } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import type { Ride } from '../../../services/api';
import { spacing } from '../../../theme';
import type { Occurrence } from '../occurrences';
import { SummarySkeleton } from '../SummaryCard';

interface OccurrenceListProps {
  query: PagedQueryResult<Ride>;
  occurrences: Occurrence[];
  /** Adjacent rows whose dates have the same title form one section. */
  getSectionTitle: (date: string) => string;
  renderRow: (occurrence: Occurrence) => ReactNode;
  empty: Omit<EmptyStateProps, 'action'>;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A paged list of occurrences in sections. */
export function OccurrenceList(props: OccurrenceListProps) {
  const { query, occurrences, getSectionTitle, renderRow, empty, header, footer } = props;
  const { t } = useTranslation('rides');
  const navigation = useNavigation<RootNavigation>();
  const showMatches = (): void =>
    navigation.navigate('Tabs', { screen: 'Trips', params: { list: 'matches' } });
  const getTitle = (occurrence?: Occurrence): string =>
    occurrence ? getSectionTitle(getServiceDate(occurrence[0].meetAt)) : '';

  return (
    <PagedList
      query={replaceQueryItems(query, occurrences)}
      hasItemGap={false}
      getItemKey={([ride]) => ride.id}
      header={query.currentData && header}
      footer={query.currentData && footer}
      empty={
        <EmptyState {...empty} action={{ label: t('list.findNeighbor'), onPress: showMatches }} />
      }
      skeleton={<SummarySkeleton />}
      renderItem={(occurrence, index) => {
        const title = getTitle(occurrence);
        const isFirst = title !== getTitle(occurrences[index - 1]);
        return (
          <View style={isFirst && index > 0 && styles.laterSection}>
            {isFirst && <SectionHeader title={title} />}
            <ListGroupItem isFirst={isFirst} isLast={title !== getTitle(occurrences[index + 1])}>
              {renderRow(occurrence)}
            </ListGroupItem>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ laterSection: { paddingTop: spacing.m } });

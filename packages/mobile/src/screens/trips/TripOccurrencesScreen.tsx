import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  ListGroup,
  QueryContent,
  RowSkeletons,
  Screen,
  Section,
  Text,
} from '../../components';
import { addDays, groupByWeek, useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { OccurrenceRow } from './myTrip/OccurrenceRow';

/** The bookable dates of a driver's trip, each of which can be skipped. */
export function TripOccurrencesScreen({ navigation, route }: RootScreenProps<'TripOccurrences'>) {
  const { tripId } = route.params;
  const { t } = useTranslation(['trips', 'common']);
  const { formatDateRange } = useFormatters();
  const query = api.useListTripOccurrencesQuery({ tripId });

  return (
    <Screen query={query} header={<Header title={t('occurrences.title')} />}>
      <QueryContent query={query} skeleton={<RowSkeletons />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="car"
              title={t('occurrences.emptyTitle')}
              message={t('occurrences.emptyMessage')}
              action={{
                label: t('common:actions.goBack'),
                variant: 'tinted',
                onPress: () => navigation.goBack(),
              }}
            />
          ) : (
            <>
              <Text variant="small" color="textMuted">
                {t('occurrences.message')}
              </Text>
              {[...groupByWeek(items, item => item.rideDate)].map(([weekStart, occurrences]) => (
                <Section key={weekStart} title={formatDateRange(weekStart, addDays(weekStart, 6))}>
                  <ListGroup>
                    {occurrences.map(item => (
                      <OccurrenceRow key={item.rideDate} tripId={tripId} occurrence={item} />
                    ))}
                  </ListGroup>
                </Section>
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Button, MapSheetScreen, QueryContent, UnderlinedTabs } from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { MatchList } from './list/MatchList';
import { MatchListEmptyState } from './list/MatchListEmptyState';
import { MyTripList } from './list/MyTripList';
import { TripSelector } from './list/TripSelector';
import { useMatchesQuery } from './list/useMatchesQuery';
import { usePostTripAction } from './list/usePostTripAction';
import { useMyTrip } from './useMyTrip';
import { useTripsMap } from './useTripsMap';

/** The home screen: the user's routes on a map, under a sheet with their matches and trips. */
export function TripsScreen({ navigation, route }: TabScreenProps<'Trips'>) {
  const { list = 'matches', tripId } = route.params ?? {};
  const { t } = useTranslation('trips');
  const postTripAction = usePostTripAction();
  const { query: tripsQuery, trips, trip } = useMyTrip(tripId);
  const openTrips = trips.filter(({ status }) => status === 'open');
  const selectedTrip = trip?.status === 'open' ? trip : undefined;
  const matchesQuery = useMatchesQuery(selectedTrip?.id);
  const matchCount = matchesQuery.currentData?.pages[0]?.totalCount;
  const mapProps = useTripsMap(
    selectedTrip ? [selectedTrip] : trips.filter(({ status }) => status !== 'archived'),
  );

  return (
    <MapSheetScreen
      {...mapProps}
      query={list === 'matches' ? matchesQuery : tripsQuery}
      isScrollable={false}
      controls={
        <TripSelector
          openTrips={openTrips}
          selectedTrip={selectedTrip}
          onSelect={id => navigation.setParams({ tripId: id, list: 'matches' })}
        />
      }
      // Without trips, the empty state has this button.
      floatingAction={trips.length > 0 && <Button variant="floating" {...postTripAction} />}
      sheetHeader={
        <UnderlinedTabs
          tabs={[
            { value: 'matches', label: t('tabs.matches'), count: matchCount },
            { value: 'myTrips', label: t('tabs.myTrips') },
          ]}
          value={list}
          onChange={value => navigation.setParams({ list: value })}
        />
      }
    >
      {list === 'myTrips' ? (
        <MyTripList query={tripsQuery} />
      ) : (
        <MatchList
          // Another selection starts at the top of its list.
          key={selectedTrip?.id}
          query={matchesQuery}
          empty={
            <QueryContent query={tripsQuery}>
              {({ items }) => (
                <MatchListEmptyState
                  trips={items}
                  selectedTrip={selectedTrip}
                  onShowMyTrips={() => navigation.setParams({ list: 'myTrips' })}
                />
              )}
            </QueryContent>
          }
        />
      )}
    </MapSheetScreen>
  );
}

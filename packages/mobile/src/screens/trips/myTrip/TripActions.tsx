import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListGroup, ListRow, Row } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import type { Trip } from '../../../services/api';
import { usePauseTrip } from './usePauseTrip';

interface TripLinksProps {
  trip: Trip;
  /** Whether the trip has a return trip or is one. */
  isRoundTrip: boolean;
}

/** Rows that open a trip's matches, its dates and the form for its return trip. */
export function TripLinks({ trip, isRoundTrip }: TripLinksProps) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation<RootNavigation>();
  const params = { tripId: trip.id };
  if (trip.status === 'archived') return null;

  return (
    <ListGroup>
      {trip.status === 'open' && (
        <ListRow
          icon={Users}
          title={t('myTrip.seeMatches')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Trips', params })}
        />
      )}
      {trip.role === 'driver' && !trip.date && (
        <ListRow
          icon={CalendarOff}
          title={t('occurrences.title')}
          onPress={() => navigation.navigate('TripOccurrences', params)}
        />
      )}
      {!isRoundTrip && (
        <ListRow
          icon={Undo2}
          title={t('returnTrip.add')}
          onPress={() => navigation.navigate('ReturnTripForm', params)}
        />
      )}
    </ListGroup>
  );
}

/** The footer's buttons: pause or resume, and edit. */
export function TripButtons({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { requestPause, resumeTrip, isPausing } = usePauseTrip(trip);
  const isPaused = trip.status === 'paused';

  return (
    <Row isWrapping gap="s">
      {trip.status !== 'archived' && (
        <Button
          requiresNetwork
          variant={isPaused ? 'primary' : 'muted'}
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'pause.resume' : 'pause.action')}
          isLoading={isPausing}
          onPress={isPaused ? resumeTrip : requestPause}
          style={styles.button}
        />
      )}
      <Button
        requiresNetwork
        variant={isPaused ? 'muted' : 'primary'}
        icon={Pencil}
        label={t('myTrip.editAction')}
        onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });

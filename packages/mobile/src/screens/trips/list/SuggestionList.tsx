import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Row, Section, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { MatchSuggestion, Trip } from '../../../services/api';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';

interface SuggestionListProps {
  suggestions: readonly MatchSuggestion[];
  trips: readonly Trip[];
}

/** The suggestions of each trip. They reveal how many neighbors would match, never who. */
export function SuggestionList({ suggestions, trips }: SuggestionListProps) {
  const { t } = useTranslation('trips');
  const { formatTime } = useFormatters();
  const formatTitle = ({ destArea, windowStart }: Trip): string =>
    trips.length === 1
      ? t('suggestions.title')
      : t('suggestions.tripTitle', { destination: destArea, time: formatTime(windowStart) });

  return trips.map(trip => {
    const tripSuggestions = suggestions.filter(({ myTripId }) => myTripId === trip.id);
    if (tripSuggestions.length === 0) return null;
    return (
      <Section key={trip.id} title={formatTitle(trip)}>
        <ListGroup>
          {tripSuggestions.map(suggestion => (
            <SuggestionRow key={suggestion.shiftMinutes} suggestion={suggestion} />
          ))}
        </ListGroup>
      </Section>
    );
  });
}

function SuggestionRow({ suggestion }: { suggestion: MatchSuggestion }) {
  const { kind, myTripId, neighborCount: count, shiftMinutes } = suggestion;
  const { t } = useTranslation('trips', { keyPrefix: 'suggestions' });
  const styles = useStyles();
  const navigation = useNavigation();
  const labels =
    kind === 'ride_instead'
      ? { title: t('otherDrivers', { count }), subtitle: t('rideInstead') }
      : {
          title: t(shiftMinutes < 0 ? 'earlier' : 'later', { minutes: Math.abs(shiftMinutes) }),
          subtitle: t('shiftResult', { count }),
        };

  return (
    <ListRow
      {...labels}
      accessibilityLabel={`${labels.title} ${labels.subtitle}`}
      titleVariant="smallStrong"
      leading={
        <Row aria-hidden gap="xs" justify="center" style={styles.count}>
          <Icon icon={Users} size={16} color="success" strokeWidth={2.2} />
          <Text variant="subheader" color="success" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </Row>
      }
      onPress={() => navigation.navigate('TripForm', { tripId: myTripId, suggestion })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  count: {
    minWidth: 52,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.s,
    borderRadius: radius.m,
    backgroundColor: colors.successTint,
  },
}));

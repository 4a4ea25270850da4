import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Icon,
  IconCircle,
  Row,
  Stack,
  Text,
  useActionMenu,
  type IconComponent,
} from '../../../components';
import { useIsNarrowWindow } from '../../../hooks';
import { parseTime } from '../../../i18n';
import type { Trip } from '../../../services/api';
import { useTripFormatters } from '../useTripFormatters';

interface TripSelectorProps {
  openTrips: readonly Trip[];
  /** Undefined selects every open trip. */
  selectedTrip: Trip | undefined;
  onSelect: (tripId: string | undefined) => void;
}

function getTimeOfDayIcon(time: string): IconComponent {
  const hour = parseTime(time).hour();
  if (hour < 4 || hour >= 20) return Moon;
  if (hour < 11) return Sunrise;
  return hour < 16 ? Sun : Sunset;
}

/** The floating card that selects whose matches are listed. With one trip, it opens that trip. */
export function TripSelector({ openTrips, selectedTrip, onSelect }: TripSelectorProps) {
  const { t } = useTranslation('trips');
  const { formatRoute, formatSchedule, formatSpokenRoute } = useTripFormatters();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  // In a narrow window, the icon would make both lines of text wrap.
  const hasIcon = !useIsNarrowWindow();
  if (openTrips.length === 0) return null;

  const buildOption = (trip: Trip | undefined) => ({
    label: trip ? formatRoute(trip) : t('filter.allTrips'),
    subtitle: trip ? formatSchedule(trip) : t('filter.tripCount', { count: openTrips.length }),
    icon: trip ? getTimeOfDayIcon(trip.windowStart) : Route,
    isSelected: trip === selectedTrip,
    onPress: () => onSelect(trip?.id),
  });

  const onlyTrip = openTrips.length === 1 ? openTrips[0] : undefined;
  const shownTrip = selectedTrip ?? onlyTrip;
  const { label, subtitle, icon } = buildOption(shownTrip);
  const selection = `${shownTrip ? formatSpokenRoute(shownTrip) : label}, ${subtitle}`;
  const handlePress = (): void => {
    if (onlyTrip) navigation.navigate('MyTrip', { tripId: onlyTrip.id });
    else
      showMenu({ title: t('filter.title'), actions: [undefined, ...openTrips].map(buildOption) });
  };

  return (
    <Card isFloating accessibilityLabel={t('filter.label', { selection })} onPress={handlePress}>
      <Row gap="m">
        {hasIcon && <IconCircle icon={icon} />}
        <Stack flex={1}>
          <Text variant="smallStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        </Stack>
        <Icon icon={onlyTrip ? ChevronRight : ChevronDown} size={20} strokeWidth={2} />
      </Row>
    </Card>
  );
}

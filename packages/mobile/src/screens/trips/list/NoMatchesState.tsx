import BellRing from 'lucide-react-native/icons/bell-ring';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardSkeletons,
  EmptyState,
  IconCircle,
  Row,
  Stack,
  Text,
  useToast,
  type ButtonProps,
} from '../../../components';
import { usePlatform } from '../../../platform';
import { api, type Trip } from '../../../services/api';
import { useTripFormatters } from '../useTripFormatters';
import { SuggestionList } from './SuggestionList';

interface NoMatchesStateProps {
  openTrips: readonly Trip[];
  selectedTrip: Trip | undefined;
}

/** For posted trips without a match: the changes that would get one, and an invitation. */
export function NoMatchesState({ openTrips, selectedTrip }: NoMatchesStateProps) {
  const { t } = useTranslation('trips');
  const { formatSchedule } = useTripFormatters();
  const { sharing } = usePlatform();
  const { showErrorToast } = useToast();
  const query = api.useListMatchSuggestionsQuery({ tripId: selectedTrip?.id });
  const suggestions = query.currentData?.items ?? [];
  const trips = selectedTrip ? [selectedTrip] : openTrips;
  const [trip] = trips;

  // The layout depends on the suggestions. If they fail to load, the state is complete without them.
  if (!trip || (!query.currentData && !query.error)) return <CardSkeletons />;

  const invitationText = t('invitation.text', {
    origin: trip.originArea,
    destination: trip.destArea,
    schedule: formatSchedule(trip),
  });
  const invitationAction: ButtonProps = {
    label: t('invitation.action'),
    icon: UserPlus,
    variant: 'tinted',
    onPress: () =>
      sharing.shareText(invitationText).catch(() => showErrorToast(t('invitation.error'))),
  };

  if (suggestions.length === 0) {
    return (
      <EmptyState
        illustration="bell"
        title={t('noMatches.title')}
        message={`${t('noMatches.message')} ${t('invitation.prompt', { destination: trip.destArea })}`}
        action={invitationAction}
      />
    );
  }
  return (
    <Stack gap="m">
      <Row gap="m">
        <IconCircle icon={BellRing} size={52} />
        <Stack flex={1}>
          <Text role="heading" variant="subheader">
            {t('noMatches.title')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('noMatches.message')}
          </Text>
        </Stack>
      </Row>
      <SuggestionList suggestions={suggestions} trips={trips} />
      <Button isCompact {...invitationAction} />
    </Stack>
  );
}

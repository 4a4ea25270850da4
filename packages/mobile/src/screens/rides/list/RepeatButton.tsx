import Repeat from 'lucide-react-native/icons/repeat';

import { Button, Stack, Text, useToast } from '../../../components';
import { useClientId } from '../../../hooks';
import { addDays, getWeekday } from '../../../i18n';
import { api, type RepeatSuggestion } from '../../../services/api';
import { joinParts, useRideText } from '../useRideText';

/** Sends a request for the suggested dates in one tap. The neighbor still has to accept it. */
export function RepeatButton({ suggestion }: { suggestion: RepeatSuggestion }) {
  const { t, formatDateRange, formatTime, formatWeekdays } = useRideText();
  const { showToast, showErrorToast } = useToast();
  const { clientId } = useClientId();
  const [createRequest] = api.useCreateRequestMutation();
  const { neighbor, role, terms, meetDayOffset } = suggestion;

  const dates = terms.rideDates.map(date => addDays(date, meetDayOffset));
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const label = t(`repeat.${role}`);
  const details = joinParts(
    neighbor.firstName,
    formatTime(terms.meetTime),
    dates.length > 1 && formatWeekdays(dates.map(getWeekday)),
    firstDate && lastDate && formatDateRange(firstDate, lastDate),
  );

  async function sendRequest(): Promise<void> {
    const { error } = await createRequest({ rideRequestCreate: { ...terms, id: clientId } });
    if (error) showErrorToast(error);
    else showToast(t('repeat.sent', { name: neighbor.firstName }));
  }

  return (
    <Stack gap="xs">
      <Button
        isCompact
        requiresNetwork
        variant="tinted"
        icon={Repeat}
        label={label}
        accessibilityLabel={joinParts(label, details)}
        onPress={sendRequest}
      />
      <Text aria-hidden variant="caption" color="textMuted" align="center">
        {details}
      </Text>
    </Stack>
  );
}

import Repeat from 'lucide-react-native/icons/repeat';

import { Button, useToast } from '../../../components';
import { useClientId } from '../../../hooks';
import { addDays, getWeekday } from '../../../i18n';
import { api, type RepeatSuggestion } from '../../../services/api';
import { joinParts, useRideText } from '../useRideText';
import { PromptCard } from './PromptCard';

/** Sends a request for the suggested dates in one tap. The neighbor still has to accept it. */
export function RepeatCard({ suggestion }: { suggestion: RepeatSuggestion }) {
  const { t, formatDateRange, formatTime, formatWeekdays } = useRideText();
  const { showToast, showErrorToast } = useToast();
  const clientId = useClientId();
  const [createRequest] = api.useCreateRequestMutation();
  const { neighbor, role, terms, meetDayOffset } = suggestion;

  const dates = terms.rideDates.map(date => addDays(date, meetDayOffset));
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const label = t(`repeat.${role}`);
  const title = joinParts(formatTime(terms.meetTime), neighbor.firstName);
  const subtitle = joinParts(
    dates.length > 1 && formatWeekdays(dates.map(getWeekday)),
    firstDate && lastDate && formatDateRange(firstDate, lastDate),
  );

  async function sendRequest(): Promise<void> {
    const { error } = await createRequest({ rideRequestCreate: { ...terms, id: clientId } });
    if (error) showErrorToast(error);
    else showToast(t('repeat.sent', { name: neighbor.firstName }));
  }

  return (
    <PromptCard neighbor={neighbor} title={title} subtitle={subtitle}>
      <Button
        isCompact
        requiresNetwork
        variant="tinted"
        icon={Repeat}
        label={label}
        accessibilityLabel={joinParts(label, title)}
        onPress={sendRequest}
      />
    </PromptCard>
  );
}

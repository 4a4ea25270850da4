import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import type { Match, MatchDetail } from '../../../services/api';
import { PendingRequestLink } from '../PendingRequestLink';

interface MatchActionsProps {
  match: Match;
  /** Undefined while it loads. */
  detail: MatchDetail | undefined;
  onOpenForm: () => void;
}

/** The button that opens the request form, or the reason that no request can be sent. */
export function MatchActions({ match, detail, onOpenForm }: MatchActionsProps) {
  const { t } = useTranslation('requests');
  const name = match.neighbor.firstName;
  if (detail?.pendingRequest) {
    return <PendingRequestLink request={detail.pendingRequest} neighborName={name} />;
  }

  const isFullyBooked = detail?.dateOptions.every(
    ({ availability }) => availability === 'full' || availability === 'booked',
  );
  if (isFullyBooked)
    return <Notice tone="warning" icon={CalendarX} message={t('tripDetail.noDates')} />;

  return (
    <Button
      requiresNetwork
      label={t(`tripDetail.actions.${match.trip.role}`, { name })}
      onPress={onOpenForm}
    />
  );
}

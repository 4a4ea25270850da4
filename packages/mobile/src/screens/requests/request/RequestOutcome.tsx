import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Notice, Stack } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RideRequest } from '../../../services/api';
import { findPartialAcceptance } from './findPartialAcceptance';

/** How a request was closed; renders nothing while it is pending. */
export function RequestOutcome({ request }: { request: RideRequest }) {
  const { status } = request;
  const { t } = useTranslation('requests');
  const { formatDayList } = useFormatters();
  const partialAcceptance = findPartialAcceptance(request);
  if (status === 'pending') return null;

  if (partialAcceptance) {
    const { acceptedDates, unacceptedDates } = partialAcceptance;
    return (
      <Stack gap="s">
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('detail.acceptedDates', { dates: formatDayList(acceptedDates) })}
        />
        <Notice
          isAlert
          tone="warning"
          icon={CalendarX}
          message={t('detail.unacceptedDates', {
            count: unacceptedDates.length,
            dates: formatDayList(unacceptedDates),
          })}
        />
      </Stack>
    );
  }
  const isAccepted = status === 'accepted';
  return (
    <Notice
      isAlert
      tone={isAccepted ? 'success' : 'neutral'}
      icon={isAccepted ? CircleCheck : Info}
      message={t(`detail.outcomes.${request.replacedById ? 'replaced' : status}`)}
    />
  );
}

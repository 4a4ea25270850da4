// The meeting point and time that the chat is about. It opens the ride, or else the request.

import { useNavigation } from '@react-navigation/native';
import Milestone from 'lucide-react-native/icons/milestone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, ListRow } from '../../components';
import { FIXED_CONTENT_FONT_SCALE, MaxFontScaleContext } from '../../hooks';
import { getServiceDate, useFormatters } from '../../i18n';
import type { RootNavigation } from '../../navigation/types';
import type { Chat, RequestStatus, RideState } from '../../services/api';
import { spacing, type Tone } from '../../theme';

const STATUS_TONES: Record<RequestStatus | RideState, Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
  scheduled: 'primary',
  live: 'success',
  ended: 'neutral',
};

export function MeetingCard({ chat }: { chat: Chat }) {
  const { t } = useTranslation('chat');
  const { formatIntersection, formatRelativeDate, formatTimestampTime } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const { meetLabel, meetAt, rideId, rideState } = chat.meeting;
  const status = rideState ?? chat.requestStatus;
  const badge = (
    <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} hasDot={status === 'live'} />
  );

  // `pop` returns to the screen that opened this chat instead of stacking another.
  function openDetails(): void {
    if (rideId) navigation.navigate('Ride', { rideId }, { pop: true });
    else navigation.navigate('RequestDetail', { requestId: chat.requestId }, { pop: true });
  }

  return (
    <Card onPress={openDetails} style={styles.card}>
      <MaxFontScaleContext value={FIXED_CONTENT_FONT_SCALE}>
        <ListRow
          icon={Milestone}
          title={formatIntersection(meetLabel)}
          titleVariant="smallStrong"
          subtitle={`${formatRelativeDate(getServiceDate(meetAt))} · ${formatTimestampTime(meetAt)}`}
          trailing={badge}
        />
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.page,
    marginTop: spacing.s,
    paddingVertical: 0,
  },
});

// An alert that slides in from the top while the app is in the foreground.

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Fuel from 'lucide-react-native/icons/fuel';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import SteeringWheel from 'lucide-react-native/icons/steering-wheel';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeOutUp, SlideInUp } from 'react-native-reanimated';

import { IconButton, IconCircle, Text, Touchable, type IconComponent } from '../../components';
import { useAnnouncement } from '../../hooks';
import type { LocalNotification, NotificationChannel } from '../../platform';
import { openSubject } from '../../services/notifications';
import { hideBanner, useAppDispatch } from '../../store';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';

const ICONS: Record<NotificationChannel, IconComponent> = {
  match: Route,
  request: Hand,
  response: CalendarClock,
  message: MessageCircle,
  setoff: SteeringWheel,
  settled: Fuel,
  reminder: AlarmClock,
};

interface NotificationBannerProps {
  notification: LocalNotification;
  /** Without it, the banner stays until it is pressed or dismissed. */
  timeoutMs?: number;
}

export function NotificationBanner({ notification, timeoutMs }: NotificationBannerProps) {
  const { channel, title, body, data } = notification;
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const dismissBanner = (): void => void dispatch(hideBanner(notification.id));
  const dismissGesture = Gesture.Fling()
    .direction(Directions.UP)
    .runOnJS(true)
    .onStart(dismissBanner);
  useAnnouncement(`${title}. ${body}`);

  useEffect(() => {
    if (timeoutMs === undefined) return;
    const timeoutId = setTimeout(() => dispatch(hideBanner(notification.id)), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, notification, timeoutMs]);

  function handlePress(): void {
    dismissBanner();
    openSubject(data);
  }

  return (
    <GestureDetector gesture={dismissGesture}>
      <Animated.View
        entering={SlideInUp.duration(320)}
        exiting={FadeOutUp.duration(180)}
        style={styles.banner}
      >
        <Touchable onPress={handlePress} style={styles.content}>
          <IconCircle icon={ICONS[channel]} size={40} />
          <View style={styles.texts}>
            <Text variant="smallStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon={X} label={t('banner.dismiss')} onPress={dismissBanner} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingLeft: spacing.m,
    paddingVertical: spacing.m,
  },
  texts: { flex: 1 },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement, useFontScale } from '../../hooks';
import { radius, sizes, spacing, tones, useTheme, type Tone } from '../../theme';
import { InlineIcon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { TextLink, type TextLinkProps } from '../controls/TextLink';
import { Row } from '../layout/Stack';

// The action moves below a message that would be narrower than this, times the font scale.
const MIN_MESSAGE_WIDTH = 130;

interface NoticeProps {
  icon: IconComponent;
  /** Bold text at the start of the message's first line. */
  title?: string;
  message: string;
  tone?: Tone;
  action?: Omit<TextLinkProps, 'color'>;
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted row with an icon, one sentence and an optional action. */
export function Notice(props: NoticeProps) {
  const { icon, title, message, tone = 'primary', action, isAlert, style } = props;
  const fontScale = useFontScale();
  const backgroundColor = useTheme().colors[tones[tone].background];
  const color = tone === 'primary' || tone === 'neutral' ? 'text' : tones[tone].foreground;
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <Row style={[styles.notice, { backgroundColor }, style]}>
      <InlineIcon icon={icon} size={20} color={color} />
      <Row isWrapping flex={1} style={styles.body}>
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={color}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {title !== undefined && <Text variant="captionStrong" color={color}>{`${title} `}</Text>}
          {message}
        </Text>
        {action && <TextLink {...action} color={color === 'text' ? 'primary' : color} />}
      </Row>
    </Row>
  );
}

interface ErrorNoticeProps {
  message?: string;
  onRetry?: () => unknown;
}

/** The error of a failed save, for a screen's footer; renders nothing without a `message`. */
export function ErrorNotice({ message, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!message) return null;
  const action = onRetry && { label: t('actions.retry'), onPress: onRetry, requiresNetwork: true };
  return <Notice isAlert tone="danger" icon={CircleAlert} message={message} action={action} />;
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.m,
    borderRadius: radius.m,
  },
  body: { columnGap: spacing.m },
  message: { flexGrow: 1, paddingVertical: 10 },
});

import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, shadows, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { InlineIcon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';
import { Touchable } from './Touchable';
import { useActionControl, type ActionControlProps } from './useActionControl';

type ButtonVariant = 'primary' | 'floating' | 'tinted' | 'muted' | 'text' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onFill', background: 'primaryFill' },
  floating: { foreground: 'onFill', background: 'primaryFill' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  muted: { foreground: 'text', background: 'control' },
  text: { foreground: 'primary' },
  danger: { foreground: 'danger' },
};

export interface ButtonProps extends ActionControlProps {
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  /** 44 high instead of 52. The floating, text and danger variants are always compact. */
  isCompact?: boolean;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, accessibilityLabel, variant = 'primary', icon, style } = props;
  const { colors } = useTheme();
  const { handlePress, isBusy, isDisabled } = useActionControl(props);
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const isCompact = props.isCompact === true || variant === 'floating' || !background;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'floating' && styles.floating,
        background && { backgroundColor: colors[isDisabled ? 'control' : background] },
        style,
      ]}
    >
      {/* The label stays in the layout while busy, so that the button keeps its size. */}
      <Row gap="s" style={[styles.content, isDisabled && styles.disabled, isBusy && styles.hidden]}>
        {icon && <InlineIcon icon={icon} size={20} color={color} strokeWidth={2.1} />}
        <Text
          variant="bodyStrong"
          color={color}
          align="center"
          style={props.isCompact && styles.compactLabel}
        >
          {label}
        </Text>
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.m, borderRadius: radius.m },
  compactLabel: { fontSize: 15 },
  floating: {
    paddingHorizontal: spacing.l,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
  content: { maxWidth: '100%' },
  disabled: { opacity: opacity.disabled },
  hidden: { opacity: 0 },
});

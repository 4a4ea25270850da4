import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, opacity, radius, shadows, sizes, useTheme } from '../../theme';
import { CountBadge } from '../content/Badge';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';
import { useActionControl, type ActionControlProps } from './useActionControl';

const ICON_COLORS = {
  plain: 'text',
  floating: 'text',
  tinted: 'primary',
  filled: 'onFill',
} as const;

interface IconButtonProps extends ActionControlProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  isIconFilled?: boolean;
  badgeCount?: number;
}

/** A round 44 pt button. The floating variant is for use over a map. */
export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'plain', isIconFilled, badgeCount = 0 } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { handlePress, isBusy, isDisabled } = useActionControl(props);
  const color = ICON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} strokeWidth={2} isFilled={isIconFilled} />
      )}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: {},
  // The border separates the button from a dark map, on which a shadow is invisible.
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tinted: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primaryFill },
  disabled: { opacity: opacity.disabled },
  badge: { position: 'absolute', top: -2, right: -2 },
}));

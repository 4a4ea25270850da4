import { createThemedStyles, opacity, radius, sizes, spacing } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';
import { useActionControl, type ActionControlProps } from './useActionControl';

interface ChipProps extends ActionControlProps {
  label: string;
  icon?: IconComponent;
}

/** An outlined shortcut, such as a quick reply. */
export function Chip(props: ChipProps) {
  const styles = useStyles();
  const { handlePress, isBusy, isDisabled } = useActionControl(props);
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.chip, (isDisabled || isBusy) && styles.disabled]}
    >
      {props.icon && <Icon icon={props.icon} size={18} color="primary" />}
      <Text variant="smallStrong" color="primary">
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacity.disabled },
}));

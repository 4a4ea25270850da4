import { View } from 'react-native';

import { createThemedStyles, opacity, radius, shadows, sizes, spacing } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface SegmentedOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentedOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  /** For use over a map or an illustration. */
  isFloating?: boolean;
}

/** Selects one of two or three values. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isDisabled, isFloating } = props;
  const styles = useStyles();
  const selectedColor = isFloating ? 'primary' : 'text';
  const selectedStyle = isFloating ? styles.tintedThumb : styles.raisedThumb;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isFloating && styles.floatingTrack, isDisabled && styles.disabled]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isFloating && styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              {option.icon && <Icon icon={option.icon} size={18} color={color} />}
              <Text variant="smallStrong" color={color} align="center" maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.m, backgroundColor: colors.surfaceMuted },
  floatingTrack: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  disabled: { opacity: opacity.disabled },
  segment: { minWidth: 56, minHeight: sizes.touchTarget, padding: 3 },
  equalWidth: { flex: 1 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: 10,
  },
  raisedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  tintedThumb: { backgroundColor: colors.primaryTint },
}));

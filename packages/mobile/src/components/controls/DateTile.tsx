import { View, type StyleProp, type ViewStyle } from 'react-native';

import { capitalizeText, getWeekday, parseDate, useFormatters } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = { unselected: 'text', selected: 'onFill', unavailable: 'textMuted' } as const;

interface DateTileProps {
  /** YYYY-MM-DD. */
  date: string;
  isSelected?: boolean;
  /** Disables the tile and replaces its weekday, for example with "Full". */
  unavailableLabel?: string;
  /** Makes the tile a checkbox. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A weekday above the day of the month. */
export function DateTile(props: DateTileProps) {
  const { date, isSelected = false, unavailableLabel, onPress, style } = props;
  const styles = useStyles();
  const { formatLongDate, formatWeekday } = useFormatters();
  const selectionState = isSelected ? 'selected' : 'unselected';
  const state = unavailableLabel === undefined ? selectionState : 'unavailable';
  const sharedProps = {
    'aria-label': [formatLongDate(date), unavailableLabel].filter(Boolean).join(', '),
    style: [styles.tile, styles[state], style],
    children: (
      <>
        <Text
          variant="label"
          color={TEXT_COLORS[state]}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={state === 'unavailable' && styles.unavailableLabel}
        >
          {unavailableLabel ?? capitalizeText(formatWeekday(getWeekday(date)))}
        </Text>
        <Text variant="subheader" color={TEXT_COLORS[state]} maxFontSizeMultiplier={1.4}>
          {parseDate(date).date()}
        </Text>
      </>
    ),
  };

  if (!onPress) return <View accessible role="img" {...sharedProps} />;
  return (
    <Touchable
      role="checkbox"
      aria-checked={state === 'selected'}
      disabled={state === 'unavailable'}
      onPress={onPress}
      {...sharedProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.m,
  },
  unselected: { backgroundColor: colors.control },
  selected: { backgroundColor: colors.primaryFill },
  unavailableLabel: { fontSize: 11, letterSpacing: -0.5 },
  unavailable: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));

import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Value extends string> {
  /** A positive `count` is appended to the label: "Incoming · 1". */
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. */
export function UnderlinedTabs<Value extends string>(props: UnderlinedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {props.tabs.map(({ value, label, count }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
            >
              {count ? `${label} · ${count}` : label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', gap: spacing.xl, borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));

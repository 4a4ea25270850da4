import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity, sizes, spacing, type ColorName, type TextVariant } from '../../theme';
import { Icon, InlineIcon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  /** The color of `title` and `icon`. */
  color?: ColorName;
  subtitle?: string;
  icon?: IconComponent;
  /** An Avatar, DateTile or IconCircle. */
  leading?: ReactNode;
  /** Muted text, or an element such as a Badge. It moves below the title when it does not fit. */
  value?: ReactNode;
  /** Stays at the row's end. A control here excludes `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** A row without horizontal padding, for a ListGroup or on its own. */
export function ListRow(props: ListRowProps) {
  const { title, titleVariant, color, subtitle, icon, leading, value, trailing, onPress } = props;
  const { hasChevron = onPress !== undefined, isDisabled, accessibilityLabel } = props;
  const content = (
    <>
      {icon && <InlineIcon icon={icon} color={color} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant={titleVariant} color={color}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? (
          <Text variant="small" color="textMuted">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" strokeWidth={2} />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.s,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.s,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginLeft: -6, marginRight: -4 },
  disabled: { opacity: opacity.disabled },
});

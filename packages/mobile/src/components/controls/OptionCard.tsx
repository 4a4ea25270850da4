import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio option. Group options in `<Stack role="radiogroup" aria-label={…}>`. */
export function OptionCard(props: OptionCardProps) {
  const { title, subtitle, isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon icon={Check} size={13} color="onFill" strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding offsets the wider border, so that selection does not shift the content.
  selectedCard: {
    paddingHorizontal: spacing.l - 1,
    paddingVertical: 13,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  labels: { flex: 1 },
  radio: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedRadio: { borderWidth: 0, backgroundColor: colors.primaryFill },
}));

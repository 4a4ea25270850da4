import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radius } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

/** A thin bar that animates to each new `progress`. */
export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: 600 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.control },
  fill: { height: 6, borderRadius: radius.full, backgroundColor: colors.primaryFill },
}));

import { View } from 'react-native';

import { createThemedStyles, radius, shadows } from '../../theme';

const HEAD_SIZE = 36;
const STEM_HEIGHT = 16;
const HALO_SIZE = 28;

/** A pin whose tip marks the center of the parent's area above `bottomInset`. */
export function CenterPin({ bottomInset }: { bottomInset: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.container, { bottom: bottomInset }]}>
      <View style={styles.halo} />
      <View style={styles.pin}>
        <View style={styles.head}>
          <View style={styles.dot} />
        </View>
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.mapAreaStroke,
    backgroundColor: colors.mapAreaFill,
  },
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
  dot: { width: 12, height: 12, borderRadius: radius.full, backgroundColor: colors.brandAccent },
  stem: { width: 3, height: STEM_HEIGHT, backgroundColor: colors.primaryFill },
}));

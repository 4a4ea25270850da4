// A drawn street grid on which a car and a walker converge on an intersection.

import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CarSymbol, PointSymbol, StreetSigns } from '../../components';
import { useTheme } from '../../theme';

const INTERSECTION_LABEL = 'York Blvd & Figueroa St';
const BLOCK_SIZE = 32;
const MIN_HEIGHT = 150;
const FADE_HEIGHT = 56;
const SYMBOL_FRAME_SIZE = 200;

function snapToGrid(coordinate: number): number {
  return Math.round(coordinate / BLOCK_SIZE) * BLOCK_SIZE;
}

/** Returns the path of streets that are `interval` apart, one of which crosses (`x`, `y`) each way. */
function buildGridPath(width: number, height: number, x: number, y: number, interval: number) {
  const listOffsets = (origin: number, length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / interval) },
      (_, index) => (origin % interval) + index * interval,
    );
  return [
    ...listOffsets(x, width).map(offset => `M${offset} 0V${height}`),
    ...listOffsets(y, height).map(offset => `M0 ${offset}H${width}`),
  ].join('');
}

export function WelcomeIllustration() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const minHeight = useSafeAreaInsets().top + MIN_HEIGHT;
  return (
    <View
      aria-hidden
      style={[styles.container, { minHeight }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size && <StreetGrid width={size.width} height={size.height} />}
    </View>
  );
}

function StreetGrid({ width, height }: { width: number; height: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const x = snapToGrid(width * 0.7);
  // The street signs are three blocks high and stay below the status bar.
  const y = Math.max(snapToGrid(height * 0.48), useSafeAreaInsets().top + 3 * BLOCK_SIZE);
  const carX = snapToGrid(width * 0.3);
  const routeStartY = y + snapToGrid((height - y) * 0.72);
  const walkStartY = y + snapToGrid((height - y) * 0.48);

  return (
    <View style={styles.grid}>
      <Svg width={width} height={height}>
        <Rect width={width} height={height - 1} fill={colors.mapLand} />
        <G stroke={colors.mapRoad} fill="none">
          <Path d={buildGridPath(width, height, x, y, BLOCK_SIZE)} strokeWidth={2.5} />
          <Path d={buildGridPath(width, height, x, y, 4 * BLOCK_SIZE)} strokeWidth={7} />
        </G>
        <G fill={colors.mapPark}>
          <Rect x={x + 34} y={y - 125} width={60} height={59} rx={5} />
          <Rect x={carX - 30} y={y + 4} width={27} height={26} rx={5} />
          <Rect x={x - 94} y={y + 66} width={60} height={28} rx={5} />
          <Rect x={carX - 62} y={y - 190} width={60} height={58} rx={5} />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={`M0 ${routeStartY}H${carX}V${y}H${x}`} stroke={colors.primary} strokeWidth={5} />
          <Path
            d={`M${x} ${y}V${walkStartY}H${width}`}
            stroke={colors.text}
            strokeWidth={4}
            strokeDasharray="0.1 10.567"
          />
        </G>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.9" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect
          y={height - FADE_HEIGHT}
          width={width}
          height={FADE_HEIGHT}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      <View style={[styles.symbolFrame, { left: carX, top: (y + routeStartY) / 2 }]}>
        <CarSymbol />
      </View>
      <View style={[styles.symbolFrame, { left: x, top: y }]}>
        <View style={styles.signs}>
          <StreetSigns label={INTERSECTION_LABEL} size="large" />
        </View>
        <PointSymbol kind="origin" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: 'hidden' },
  grid: { position: 'absolute' },
  // Centers its child on the frame's `left` and `top`.
  symbolFrame: {
    position: 'absolute',
    width: SYMBOL_FRAME_SIZE,
    height: SYMBOL_FRAME_SIZE,
    margin: -SYMBOL_FRAME_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  signs: { position: 'absolute', bottom: SYMBOL_FRAME_SIZE / 2 + 9 },
});

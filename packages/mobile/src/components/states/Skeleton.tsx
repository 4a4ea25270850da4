// Loading placeholders in the shape of the content.

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from '../layout/Card';
import { ListGroup } from '../layout/ListGroup';
import { Row, Stack } from '../layout/Stack';

/** Pulses its SkeletonBlock descendants and presents them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <Stack gap="m">{children}</Stack>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width, height = 14, borderRadius = radius.s }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.skeleton }} />;
}

function AvatarRowBlocks() {
  return (
    <Row gap="m">
      <SkeletonBlock width={44} height={44} borderRadius={radius.full} />
      <Stack flex={1} gap="s">
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" height={10} />
      </Stack>
      <SkeletonBlock width={52} height={20} />
    </Row>
  );
}

export function CardSkeletons({ count = 2 }: { count?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <AvatarRowBlocks />
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="48%" />
          <SkeletonBlock height={22} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RowSkeletons({ count = 3 }: { count?: number }) {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={{ paddingVertical: spacing.m }}>
            <AvatarRowBlocks />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

/** The shape of a map above a headline and a card. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} borderRadius={radius.sheet} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="50%" />
      <Card>
        <AvatarRowBlocks />
      </Card>
      <SkeletonBlock height={44} borderRadius={radius.m} />
    </Skeleton>
  );
}

/** The shape of labeled fields. */
export function FormSkeleton() {
  return (
    <Skeleton>
      {[120, 68, 96].map(height => (
        <Stack key={height} gap="m" style={{ paddingBottom: spacing.m }}>
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={height} borderRadius={radius.card} />
        </Stack>
      ))}
    </Skeleton>
  );
}

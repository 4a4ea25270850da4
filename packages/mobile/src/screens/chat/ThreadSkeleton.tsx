import { Skeleton, SkeletonBlock, Stack } from '../../components';
import { radius } from '../../theme';

const BUBBLES = [
  { align: 'flex-end', width: '72%', height: 62 },
  { align: 'flex-start', width: '64%', height: 62 },
  { align: 'flex-end', width: '48%', height: 40 },
  { align: 'flex-start', width: '56%', height: 40 },
] as const;

/** Placeholder bubbles at the bottom of the screen, where the latest messages appear. */
export function ThreadSkeleton() {
  return (
    <Stack flex={1} justify="flex-end">
      <Skeleton>
        {BUBBLES.map(({ align, width, height }) => (
          <Stack key={width} align={align}>
            <SkeletonBlock width={width} height={height} borderRadius={radius.sheet} />
          </Stack>
        ))}
      </Skeleton>
    </Stack>
  );
}

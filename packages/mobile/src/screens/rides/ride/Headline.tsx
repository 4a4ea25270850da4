import { Row, Stack, Text } from '../../../components';
import { useAnnouncement, useIsLargeText, useIsNarrowWindow } from '../../../hooks';
import type { Occurrence } from '../occurrences';
import { RideStatusBadge } from '../RideStatusBadge';

interface HeadlineProps {
  title: string;
  subtitle: string;
  rides: Occurrence;
}

/** The top of the sheet. Screen readers hear each change of `title`. */
export function Headline({ title, subtitle, rides }: HeadlineProps) {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <Stack>
      <Row isWrapping={isLargeText} gap="s" justify="space-between">
        <Text role="heading" variant={isNarrow ? 'header' : 'title'}>
          {title}
        </Text>
        <RideStatusBadge rides={rides} />
      </Row>
      <Text variant="caption" color="textMuted">
        {subtitle}
      </Text>
    </Stack>
  );
}

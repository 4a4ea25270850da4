import type { ReactNode } from 'react';

import { GradientCard, Row, RowSkeletons, SkeletonBlock, Stack, Text } from '../../components';
import { useIsLargeText } from '../../hooks';
import { radius } from '../../theme';

interface SummaryCardProps {
  label: string;
  amount: string;
  message: string;
  badge?: ReactNode;
}

/** A screen's main amount of money. */
export function SummaryCard({ label, amount, message, badge }: SummaryCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <GradientCard>
      <Stack>
        <Row isWrapping={isLargeText} gap="s" justify="space-between">
          <Text variant="caption" color="onFillMuted">
            {label}
          </Text>
          {badge}
        </Row>
        <Text variant="amount" color="onFill">
          {amount}
        </Text>
        <Text variant="small" color="onFill">
          {message}
        </Text>
      </Stack>
    </GradientCard>
  );
}

/** The shape of a gradient card above a list. */
export function SummarySkeleton() {
  return (
    <Stack gap="xl">
      <SkeletonBlock height={140} borderRadius={radius.sheet} />
      <RowSkeletons />
    </Stack>
  );
}

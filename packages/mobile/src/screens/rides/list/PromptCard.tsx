import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow } from '../../../components';
import type { PublicUser } from '../../../services/api';
import { spacing } from '../../../theme';

interface PromptCardProps {
  neighbor: PublicUser | null;
  title: string;
  subtitle: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A row about a neighbor above the buttons that act on it. */
export function PromptCard({ neighbor, children, ...row }: PromptCardProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...row} leading={<Avatar user={neighbor} />} titleVariant="bodyStrong" />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingTop: spacing.xs } });

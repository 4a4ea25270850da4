import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { Illustration, type IllustrationName } from './Illustration';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
  /** Shown below the action. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
  return (
    <Stack gap="page" style={styles.container}>
      <Stack gap="s" align="center">
        <Illustration name={illustration} />
        <Text role="heading" variant="header" align="center" style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.l },
  title: { marginTop: spacing.s },
});

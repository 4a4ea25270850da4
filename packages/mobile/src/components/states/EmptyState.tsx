import { useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { SheetHeightContext } from '../map/SheetHeightContext';
import { Illustration, type IllustrationName } from './Illustration';

// In a shorter window, the illustration would push the action out of a sheet's visible part.
const MIN_WINDOW_HEIGHT_FOR_SHEET_ILLUSTRATION = 780;

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const isInSheet = useContext(SheetHeightContext) !== null;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const minWindowHeight = MIN_WINDOW_HEIGHT_FOR_SHEET_ILLUSTRATION * fontScale;
  const isCompact = isInSheet && windowHeight < minWindowHeight;
  return (
    <Stack gap={isCompact ? 'm' : 'page'} style={!isCompact && styles.container}>
      <Stack gap="s" align="center">
        {!isCompact && <Illustration name={illustration} />}
        <Text role="heading" variant="header" align="center" style={!isCompact && styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button isCompact={isCompact} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.l },
  title: { marginTop: spacing.s },
});

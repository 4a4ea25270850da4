import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { TextLink, type TextLinkProps } from '../controls/TextLink';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  action?: TextLinkProps;
}

/** An uppercase heading that includes the space between it and its section. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row isWrapping justify="space-between">
      <Text role="heading" variant="section" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

/** A SectionHeader above vertically spaced children. */
export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View>
      <SectionHeader {...header} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.s },
  content: { gap: spacing.m },
});

// The headers of tab screens and stack screens.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from './Stack';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'plain' | 'floating';
}

export function BackButton({ kind = 'back', variant }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={t(`actions.${kind}`)}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  title: string;
  backKind?: BackButtonProps['kind'];
  /** Shown before the title, which is then left-aligned. */
  leading?: ReactNode;
  /** An IconButton. */
  trailing?: ReactNode;
}

/** The header of a stack screen: a back or close button and a centered title. */
export function Header({ title, backKind, leading, trailing }: HeaderProps) {
  return (
    <Row style={styles.header}>
      <BackButton kind={backKind} />
      <Row flex={1} gap="m" justify={leading ? 'flex-start' : 'center'}>
        {leading}
        <Text
          role="heading"
          variant="subheader"
          align={leading ? 'left' : 'center'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </Row>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

interface LargeHeaderProps {
  title: string;
  /** Shown below the title, such as UnderlinedTabs. */
  children?: ReactNode;
}

/** The header of a tab screen. */
export function LargeHeader({ title, children }: LargeHeaderProps) {
  return (
    <View style={[styles.largeHeader, !children && styles.titleOnly]}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.s, paddingVertical: spacing.xs },
  trailing: { minWidth: sizes.touchTarget },
  titleOnly: { paddingBottom: spacing.s },
  largeHeader: { gap: spacing.s, paddingHorizontal: spacing.page, paddingTop: spacing.page },
});

// The only screen of a visitor without a session: language, what Esquina is, and Sign in.

import Fuel from 'lucide-react-native/icons/fuel';
import Milestone from 'lucide-react-native/icons/milestone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  ErrorNotice,
  Icon,
  LegalLinks,
  Logo,
  OfflineBar,
  Row,
  SegmentedControl,
  Stack,
  Text,
} from '../../components';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../i18n';
import { setLanguage, useAppDispatch } from '../../store';
import { spacing } from '../../theme';
import { useSignIn } from './useSignIn';
import { WelcomeIllustration } from './WelcomeIllustration';

const BENEFITS = [
  { key: 'consent', icon: UsersRound },
  { key: 'intersection', icon: Milestone },
  { key: 'costSplit', icon: Fuel },
] as const;

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: language.toUpperCase(),
  accessibilityLabel: LANGUAGE_NAMES[language],
}));

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { startSignIn, errorMessage } = useSignIn();

  return (
    <Stack flex={1} style={{ paddingBottom: insets.bottom }}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <WelcomeIllustration />
        <View style={[styles.languageToggle, { top: insets.top + spacing.m }]}>
          <SegmentedControl
            isFloating
            label={t('language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={value => dispatch(setLanguage(value))}
          />
        </View>
        <Stack gap="l" style={styles.introduction}>
          <Logo />
          <Text role="heading" variant="display">
            {t('headline')}
          </Text>
          <Stack style={styles.benefits}>
            {BENEFITS.map(({ key, icon }) => (
              <Row key={key} gap="m">
                <Icon icon={icon} color="primary" />
                <Text>{t(`benefits.${key}`)}</Text>
              </Row>
            ))}
          </Stack>
        </Stack>
      </ScrollView>
      <Stack gap="m" style={styles.actions}>
        <OfflineBar />
        <ErrorNotice message={errorMessage} />
        <Button label={t('signIn')} requiresNetwork onPress={startSignIn} />
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {t('serviceArea')}
        </Text>
      </Stack>
      <LegalLinks />
    </Stack>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  languageToggle: { position: 'absolute', left: spacing.page },
  introduction: { paddingHorizontal: spacing.xl, paddingBottom: spacing.m },
  benefits: { gap: 10 },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.s },
});

import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  LargeHeader,
  LegalLinks,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components';
import { useCurrentUser } from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { spacing } from '../../theme';
import { NotificationSection } from './NotificationSection';
import { PreferenceRows } from './PreferenceRows';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { useNotificationPrefs } from './useNotificationPrefs';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'safety', 'common']);
  const { appVersion } = usePlatform().deviceInfo;
  const account = useCurrentUser();
  const notificationPrefs = useNotificationPrefs();
  // The account leaves the cache at sign-out, just before this screen unmounts.
  if (!account?.profile) return null;

  return (
    <Screen
      query={notificationPrefs.query}
      header={
        <View style={styles.header}>
          <LargeHeader title={t('common:tabs.settings')} />
        </View>
      }
    >
      <ProfileCard profile={account.profile} onPress={() => navigation.navigate('EditProfile')} />
      <PreferenceRows fuelPrice={account.fuelPricePerGal} />
      <NotificationSection {...notificationPrefs} />
      <Section title={t('safety')}>
        <ListGroup>
          <ListRow
            icon={Ban}
            title={t('safety:blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </ListGroup>
      </Section>
      <Section title={t('account')}>
        <ListGroup>
          <SignOutRow email={account.email} />
          <ListRow
            icon={Trash}
            color="danger"
            title={t('deletion.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      <View>
        <LegalLinks />
        <Text variant="caption" color="textMuted" align="center">
          {t('version', { version: appVersion })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.s } });

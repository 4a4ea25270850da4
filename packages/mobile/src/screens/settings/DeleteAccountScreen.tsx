import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Header,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { UnsettledWarning } from './UnsettledWarning';
import { useAccountDeletion } from './useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { confirmDeletion, errorMessage, isDeleting } = useAccountDeletion();

  return (
    <Screen
      header={<Header title={t('deletion.action')} />}
      footer={
        <>
          <ErrorNotice message={errorMessage} onRetry={confirmDeletion} />
          <Button
            requiresNetwork
            variant="danger"
            icon={Trash}
            label={t('deletion.action')}
            isLoading={isDeleting}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="header">
          {t('deletion.heading')}
        </Text>
        <Text variant="small" color="textMuted">
          {t('deletion.message')}
        </Text>
      </Stack>
      <UnsettledWarning />
      <Section title={t('deletion.consequencesTitle')}>
        <ListGroup>
          <ListRow
            icon={CalendarX}
            title={t('deletion.rides')}
            subtitle={t('deletion.ridesDetail')}
          />
          <ListRow icon={Eraser} title={t('deletion.data')} subtitle={t('deletion.dataDetail')} />
          <ListRow
            icon={UserRound}
            title={t('deletion.history')}
            subtitle={t('deletion.historyDetail')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

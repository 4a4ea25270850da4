// The report form, followed by a confirmation that offers to block the neighbor.

import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useAnnouncement } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { ReportForm } from './ReportForm';
import { useBlockUser } from './useBlockUser';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>) {
  const { t } = useTranslation(['safety', 'common']);
  const blockUser = useBlockUser();
  const [isSent, setIsSent] = useState(false);
  const { userId, firstName: name, isBlocked } = route.params;
  const neighbor = { id: userId, firstName: name };
  useAnnouncement(isSent ? t('report.sentTitle') : undefined);

  if (!isSent) return <ReportForm neighbor={neighbor} onSent={() => setIsSent(true)} />;
  return (
    <Screen
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
          {!isBlocked && (
            <Button
              requiresNetwork
              variant="danger"
              icon={Ban}
              label={t('block.action', { name })}
              onPress={() => blockUser(neighbor)}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration="shield"
        title={t('report.sentTitle')}
        message={t(isBlocked ? 'report.sentMessageBlocked' : 'report.sentMessage', { name })}
      />
    </Screen>
  );
}

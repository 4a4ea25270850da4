// The report form, followed by a confirmation that offers to block the neighbor.

import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useAnnouncement } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { api, type ReportFields } from '../../services/api';
import { ReportForm } from './ReportForm';
import { useBlockUser } from './useBlockUser';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>) {
  const { t } = useTranslation(['safety', 'common']);
  const blockUser = useBlockUser();
  const [isSent, setIsSent] = useState(false);
  const [createReport] = api.useCreateReportMutation();
  const [createRequestReport] = api.useCreateRequestReportMutation();
  const { params } = route;
  const hasUserId = 'userId' in params;
  const name = hasUserId ? params.firstName : t('report.unnamedNeighbor');
  useAnnouncement(isSent ? t('report.sentTitle') : undefined);

  async function sendReport(reportFields: ReportFields): Promise<void> {
    const request = hasUserId
      ? createReport({ reportCreate: { ...reportFields, userId: params.userId } })
      : createRequestReport({ requestId: params.requestId, reportFields });
    await request.unwrap();
    setIsSent(true);
  }

  function getSentMessage(): string {
    if (!hasUserId) return t('report.sentMessageUnnamed');
    return t(params.isBlocked ? 'report.sentMessageBlocked' : 'report.sentMessage', { name });
  }

  if (!isSent) return <ReportForm name={name} onSubmit={sendReport} />;
  return (
    <Screen
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
          {hasUserId && !params.isBlocked && (
            <Button
              requiresNetwork
              variant="danger"
              icon={Ban}
              label={t('block.action', { name })}
              onPress={() => blockUser({ id: params.userId, firstName: name })}
            />
          )}
        </>
      }
    >
      <EmptyState illustration="shield" title={t('report.sentTitle')} message={getSentMessage()} />
    </Screen>
  );
}

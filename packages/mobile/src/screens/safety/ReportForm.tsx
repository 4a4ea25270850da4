import Siren from 'lucide-react-native/icons/siren';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  Notice,
  OptionCard,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useClientId, useDiscardConfirmation, useServerError } from '../../hooks';
import type { ReportFields, ReportReason } from '../../services/api';

const REPORT_REASONS: readonly ReportReason[] = [
  'unsafe_driving',
  'harassment',
  'no_show',
  'overcharging',
  'fake_profile',
  'other',
];

interface ReportValues {
  reason: ReportReason | null;
  details: string;
}

interface ReportFormProps {
  name: string;
  onSubmit: (reportFields: ReportFields) => Promise<void>;
}

export function ReportForm({ name, onSubmit }: ReportFormProps) {
  const { t } = useTranslation('safety');
  const clientId = useClientId();
  const form = useForm<ReportValues>({ defaultValues: { reason: null, details: '' } });
  const { control, formState } = form;
  const { formError, showServerError } = useServerError(form);
  const { field: reasonField, fieldState: reasonState } = useController({
    control,
    name: 'reason',
    rules: { required: t('report.reasonRequired') },
  });
  useDiscardConfirmation(formState.isDirty);

  const validateDetails = (details: string, { reason }: ReportValues): true | string =>
    reason !== 'other' || details.trim() !== '' || t('report.detailsRequired');

  const submitForm = form.handleSubmit(async ({ reason, details }) => {
    if (reason === null) return;
    await onSubmit({ id: clientId, reason, details }).catch(showServerError);
  });

  return (
    <Screen
      header={<Header title={t('report.action', { name })} backKind="close" />}
      footer={
        <>
          {/* On a small screen, the end of the reason list is scrolled out of view. */}
          <ErrorNotice message={reasonState.error?.message} />
          <ErrorNotice message={formError} onRetry={submitForm} />
          <Button
            requiresNetwork
            label={t('report.send')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Notice tone="warning" icon={Siren} message={t('report.emergency')} />
      <Stack gap="xs">
        <Text role="heading" variant="header">
          {t('report.heading')}
        </Text>
        <Text variant="small" color="textMuted">
          {t('report.message', { name })}
        </Text>
      </Stack>
      <Stack role="radiogroup" aria-label={t('report.heading')} gap="s">
        {REPORT_REASONS.map(reason => (
          <OptionCard
            key={reason}
            title={t(`report.reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Stack>
      <FormTextField
        multiline
        control={control}
        name="details"
        rules={{ validate: validateDetails }}
        label={t('report.details')}
        placeholder={t('report.detailsPlaceholder')}
        isOptional={reasonField.value !== 'other'}
      />
    </Screen>
  );
}

import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../components';
import type { ProfileForm } from './useProfileForm';

/** The submit button, below the reason that the last submit failed. */
export function ProfileFooter({
  form,
  formError,
  submitForm,
  label,
}: ProfileForm & { label: string }) {
  const { t } = useTranslation('profile');
  const { errors, isSubmitting } = useFormState({ control: form.control });
  // These fields take no focus, so their errors can be scrolled out of view.
  const hasUnfocusedError = Boolean(errors.photo ?? errors.home);

  return (
    <>
      {hasUnfocusedError && <ErrorNotice message={t('notSaved')} />}
      <ErrorNotice message={formError} onRetry={submitForm} />
      <Button requiresNetwork label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

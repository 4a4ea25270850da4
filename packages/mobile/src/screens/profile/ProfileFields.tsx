import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SegmentedControl, Stack } from '../../components';
import { countCharacters, LANGUAGE_NAMES, LANGUAGES, useLanguage, type Language } from '../../i18n';
import { setLanguage, useAppDispatch } from '../../store';
import { CarFields } from './CarFields';
import { FieldGroup } from './FieldGroup';
import { HomeField } from './HomeField';
import { PhotoField } from './PhotoField';
import type { ProfileValues } from './profileValues';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 30;
const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

function hasValidLength(firstName: string): boolean {
  const length = countCharacters(firstName);
  return length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH;
}

/** The fields of Profile setup and Edit profile. */
export function ProfileFields({ form }: { form: UseFormReturn<ProfileValues> }) {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const language = useLanguage();

  const changeLanguage = (nextLanguage: Language): void => {
    dispatch(setLanguage(nextLanguage));
    // The messages are in the previous language.
    form.clearErrors();
  };

  return (
    <Stack gap="l">
      <PhotoField control={form.control} />
      <FormTextField
        control={form.control}
        name="firstName"
        rules={{ validate: value => hasValidLength(value) || t('firstName.invalidLength') }}
        label={t('firstName.label')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <HomeField control={form.control} />
      <FieldGroup label={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
      </FieldGroup>
      <CarFields form={form} />
    </Stack>
  );
}

import { useForm, type UseFormReturn } from 'react-hook-form';

import { useCurrentUser, useServerError } from '../../hooks';
import { useLanguage } from '../../i18n';
import { api } from '../../services/api';
import { buildProfileUpdate, getProfileValues, type ProfileValues } from './profileValues';

export interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  formError: string | undefined;
  submitForm: () => Promise<void>;
}

/** The form of Profile setup and Edit profile. */
export function useProfileForm(onSaved?: () => void): ProfileForm {
  const profile = useCurrentUser()?.profile ?? null;
  const language = useLanguage();
  const form = useForm<ProfileValues>({ defaultValues: getProfileValues(profile) });
  const { formError, showServerError } = useServerError(form, { homeLabel: 'home' });
  const [updateProfile] = api.useUpdateProfileMutation();
  const [uploadPhoto] = api.useUploadPhotoMutation();
  const [deletePhoto] = api.useDeletePhotoMutation();

  const savePhoto = async (photo: ProfileValues['photo']): Promise<void> => {
    if (photo === null) await deletePhoto().unwrap();
    else if (photo !== 'saved') await uploadPhoto(photo).unwrap();
  };

  const saveProfile = async (values: ProfileValues): Promise<void> => {
    const profileUpdate = buildProfileUpdate(values, language);
    if (profile === null) {
      // Creating the profile unmounts the form, which could then not show a photo's error.
      await savePhoto(values.photo);
      await updateProfile({ profileUpdate }).unwrap();
    } else {
      await updateProfile({ profileUpdate }).unwrap();
      if (values.photo !== null || profile.photoUrl) await savePhoto(values.photo);
    }
  };

  const submitForm = form.handleSubmit(values =>
    saveProfile(values).then(onSaved, showServerError),
  );

  return { form, formError, submitForm: () => submitForm() };
}

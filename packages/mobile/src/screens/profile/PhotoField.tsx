import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  FieldError,
  IconCircle,
  Row,
  Stack,
  Text,
  Touchable,
  useActionMenu,
  useToast,
} from '../../components';
import { useCurrentUser } from '../../hooks';
import { usePlatform } from '../../platform';
import type { ProfileValues } from './profileValues';

const PHOTO_SIZE = 72;

/** Adds, changes or removes the photo. The change is sent when the form is saved. */
export function PhotoField({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation('profile');
  const { photoPicker } = usePlatform();
  const showMenu = useActionMenu();
  const { showErrorToast } = useToast();
  const savedPhotoUrl = useCurrentUser()?.profile?.photoUrl;
  const firstName = useWatch({ control, name: 'firstName' });
  const { field, fieldState } = useController({ control, name: 'photo' });
  const photo = field.value;

  const pickPhoto = async (): Promise<void> => {
    try {
      const pickedPhoto = await photoPicker.pickPhoto();
      if (pickedPhoto) field.onChange(pickedPhoto);
    } catch {
      showErrorToast(t('photo.pickFailed'));
    }
  };

  const showPhotoMenu = (): void =>
    showMenu({
      title: t('photo.title'),
      actions: [
        { label: t('photo.choose'), icon: ImageIcon, onPress: pickPhoto },
        {
          label: t('photo.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => field.onChange(null),
        },
      ],
    });

  return (
    <Stack gap="s">
      <Touchable onPress={photo === null ? pickPhoto : showPhotoMenu}>
        <Row gap="l">
          {photo === null ? (
            <IconCircle icon={Camera} size={PHOTO_SIZE} />
          ) : (
            <Avatar
              user={{ firstName, photoUrl: savedPhotoUrl }}
              localPhotoUri={photo === 'saved' ? undefined : photo.uri}
              size={PHOTO_SIZE}
            />
          )}
          <Stack flex={1}>
            <Text variant="bodyStrong" color="primary">
              {t(photo === null ? 'photo.add' : 'photo.change')}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('photo.hint')}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}

// The system photo picker, which needs no permission prompt on either platform.
import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../pickers';

const MAX_DIMENSION_PX = 1024;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      // Without these, iOS passes HEIC bytes through with their metadata, labeled image/jpg.
      maxWidth: MAX_DIMENSION_PX,
      maxHeight: MAX_DIMENSION_PX,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`launchImageLibrary returned no photo (errorCode: ${errorCode})`);
    }
    const file = { uri: asset.uri, name: 'photo', type: asset.type ?? 'image/jpeg' };
    return {
      uri: file.uri,
      appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
    };
  },
};

// The browser's file chooser in place of the photo library.
import type { PhotoPicker } from '../../src/platform';

export const fakePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    return {
      uri: URL.createObjectURL(file),
      appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
    };
  },
};

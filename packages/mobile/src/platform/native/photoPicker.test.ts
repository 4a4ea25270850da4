import { launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const asset = { uri: 'file:///cache/photo.png', type: 'image/png' };

beforeEach(() => launchImageLibrary.mockResolvedValue({ assets: [asset] }));

it('appends the picked photo to a form as a file', async () => {
  const formData = { append: jest.fn() };
  (await photoPicker.pickPhoto()).appendToFormData(formData, 'file');
  expect(formData.append).toHaveBeenCalledWith('file', { ...asset, name: 'photo' });
});

it('requests a resized photo in a compatible format', async () => {
  await photoPicker.pickPhoto();
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 1024,
    maxHeight: 1024,
    assetRepresentationMode: 'compatible',
  });
});

it('resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

it.each(['permission', 'others'])('rejects on the error code %p', async errorCode => {
  launchImageLibrary.mockResolvedValue({ errorCode });
  await expect(photoPicker.pickPhoto()).rejects.toThrow(errorCode);
});

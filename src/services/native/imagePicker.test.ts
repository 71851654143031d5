import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PermissionDeniedError } from '../filePicker.service';
import { pickLibraryPhoto, takePhoto } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['camera', takePhoto, jest.mocked(launchCamera)],
  ['photoLibrary', pickLibraryPhoto, jest.mocked(launchImageLibrary)],
] as const)('a photo from the %s', (permission, pickPhoto, launchPicker) => {
  it('returns the photo with its form part', async () => {
    const uri = 'file:///tmp/licence.jpg';
    launchPicker.mockResolvedValue({
      assets: [
        { uri, fileName: 'licence.jpg', type: 'image/jpeg', fileSize: 512 },
      ],
    });

    await expect(pickPhoto()).resolves.toEqual({
      fileName: 'licence.jpg',
      mime: 'image/jpeg',
      size: 512,
      formPart: { uri, name: 'licence.jpg', type: 'image/jpeg' },
    });
  });

  it('returns null on cancellation', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    await expect(pickPhoto()).resolves.toBeNull();
  });

  it('names the permission that was denied', async () => {
    launchPicker.mockResolvedValue({ errorCode: 'permission' });

    await expect(pickPhoto()).rejects.toEqual(
      new PermissionDeniedError(permission),
    );
  });

  it('rejects with the cause when the picker fails', async () => {
    launchPicker.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'no activity',
    });

    await expect(pickPhoto()).rejects.toThrow('no activity');
  });
});

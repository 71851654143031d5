import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type {
  ImagePickerResponse,
  OptionsCommon,
} from 'react-native-image-picker';
import { PermissionDeniedError } from '../filePicker.service';
import type { Permission, PickedFile } from '../filePicker.service';
import { toPickedFile } from './pickedFile';

// Keeps a photographed document legible and far below the upload limit.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3000,
  maxHeight: 3000,
  quality: 0.8,
};

export async function pickLibraryPhoto(): Promise<PickedFile | null> {
  return readResponse(await launchImageLibrary(PHOTO_OPTIONS), 'photoLibrary');
}

export async function takePhoto(): Promise<PickedFile | null> {
  return readResponse(await launchCamera(PHOTO_OPTIONS), 'camera');
}

function readResponse(
  { didCancel, errorCode, errorMessage, assets }: ImagePickerResponse,
  permission: Permission,
): PickedFile | null {
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    throw new PermissionDeniedError(permission);
  }
  const { uri, fileName, type, fileSize } = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`image picker failed: ${errorMessage ?? errorCode}`);
  }
  return toPickedFile({ uri, name: fileName, type, size: fileSize });
}

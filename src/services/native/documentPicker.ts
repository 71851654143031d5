import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { PickedFile } from '../filePicker.service';
import { toPickedFile } from './pickedFile';

export async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [document] = await pick({ type: [types.pdf, types.images] });
    return toPickedFile(document);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

import {
  PermissionDeniedError,
  UPLOAD_MIME_TYPES,
} from '../../../src/services/filePicker.service';
import type {
  FilePicker,
  PickedFile,
} from '../../../src/services/filePicker.service';

export const filePicker: FilePicker = {
  pickDocument: () => pickFile(UPLOAD_MIME_TYPES.join(',')),
  pickLibraryPhoto: () => pickFile('image/*'),
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') {
      throw new PermissionDeniedError('camera');
    }
    return pickFile('image/*');
  },
};

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    const resolveSelection = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    mime: file.type,
    size: file.size,
    formPart: file,
  };
}

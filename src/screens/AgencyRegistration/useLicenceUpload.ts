import { useState } from 'react';
import type { PickedFile } from '../../services/filePicker.service';
import { useUploadLicenceFileMutation } from '../../store/api/agencies.api';
import type { RegistrationForm } from './useRegistrationForm';

export interface LicenceUpload {
  /** The file that is uploading, or whose upload failed. */
  pendingFile: PickedFile | undefined;
  /** The completed fraction, from 0 to 1. */
  progress: number;
  error: unknown;
  uploadFile: (file: PickedFile) => Promise<void>;
}

/** Uploads a licence file and stores its id and name in `form`. */
export function useLicenceUpload(form: RegistrationForm): LicenceUpload {
  const [uploadLicenceFile, result] = useUploadLicenceFileMutation();
  const [progress, setProgress] = useState(0);

  async function uploadFile(file: PickedFile): Promise<void> {
    setProgress(0);
    form.clearErrors('licenceFileId');
    const { data } = await uploadLicenceFile({ file, onProgress: setProgress });
    if (data) {
      form.setValue('licenceFileId', data.id);
      form.setValue('licenceFileName', data.fileName);
    }
  }

  return {
    pendingFile: result.isSuccess ? undefined : result.originalArgs?.file,
    progress,
    error: result.error,
    uploadFile,
  };
}

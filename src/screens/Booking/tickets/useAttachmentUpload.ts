import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { PickedFile } from '../../../services/filePicker.service';
import { useUploadAttachmentMutation } from '../../../store/api/attachments.api';

export interface AttachmentUpload {
  /** The file that is uploading, or whose upload failed. */
  file: PickedFile | undefined;
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  isUploading: boolean;
  start: (file: PickedFile) => void;
  retry: () => void;
  discard: () => void;
}

export function useAttachmentUpload(bookingId: string): AttachmentUpload {
  const [uploadAttachment, result] = useUploadAttachmentMutation();
  const [progress, setProgress] = useState(0);
  const lastUpload = result.isSuccess ? undefined : result.originalArgs;

  function uploadFile(file: PickedFile, idempotencyKey: string): void {
    setProgress(0);
    void uploadAttachment({
      bookingId,
      file,
      idempotencyKey,
      onProgress: setProgress,
    });
  }

  return {
    file: lastUpload?.file,
    progress,
    error: result.error,
    isUploading: result.isLoading,
    start: file => uploadFile(file, nanoid()),
    retry: () =>
      lastUpload && uploadFile(lastUpload.file, lastUpload.idempotencyKey),
    discard: result.reset,
  };
}

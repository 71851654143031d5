import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../libs/errors';
import { toApiError } from '../../services/apiError';
import { Notice } from '../ui';

interface UploadErrorNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** Says why an upload failed, and offers Retry unless the server refused the file itself. */
export function UploadErrorNotice({
  error,
  onRetry,
}: UploadErrorNoticeProps): ReactElement {
  const { t } = useTranslation('common');
  const { getErrorMessage } = useErrorMessages();
  const { code } = toApiError(error);
  const isFileRefused = code === 'invalid_input' || code === 'file_too_large';

  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={
        isFileRefused ? undefined : { label: t('retry'), onPress: onRetry }
      }
    />
  );
}

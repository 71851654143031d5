import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileIcon } from '../../components/files';
import {
  Button,
  Card,
  InfoRow,
  Notice,
  ProgressBar,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import { isolateText } from '../../libs/format';
import { toApiError } from '../../services/apiError';
import type { PickedFile } from '../../services/filePicker.service';

interface PendingUploadCardProps {
  file: PickedFile;
  progress: number;
  error: unknown;
  onRetry: () => void;
  onReplace: () => void;
}

/** A file that is uploading or, with `error`, one whose upload failed. */
export function PendingUploadCard({
  file,
  progress,
  error,
  onRetry,
  onReplace,
}: PendingUploadCardProps): ReactElement {
  const { t } = useTranslation(['agency', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const fileProps = {
    icon: getFileIcon(file.mime),
    title: isolateText(file.fileName),
  };

  if (!error) {
    const percentage = Math.round(progress * 100);
    return (
      <Card>
        <InfoRow
          {...fileProps}
          tone="accent"
          description={t('upload.progress', { percentage })}
        />
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('upload.uploading')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <InfoRow {...fileProps} tone="danger" description={t('upload.failed')} />
      <Notice
        tone="danger"
        message={getErrorMessage(error)}
        action={
          isFileRefused(error)
            ? undefined
            : { label: t('common:retry'), onPress: onRetry }
        }
      />
      <Button
        variant="subtle"
        size="small"
        label={t('upload.replace')}
        onPress={onReplace}
      />
    </Card>
  );
}

function isFileRefused(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'invalid_input' || code === 'file_too_large';
}

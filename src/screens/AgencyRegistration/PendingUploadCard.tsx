import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileIcon, UploadErrorNotice } from '../../components/files';
import { Button, Card, InfoRow, ProgressBar } from '../../components/ui';
import { isolateText } from '../../libs/format';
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
  const { t } = useTranslation('agency');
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
      <UploadErrorNotice error={error} onRetry={onRetry} />
      <Button
        variant="subtle"
        size="small"
        label={t('upload.replace')}
        onPress={onReplace}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileIcon, UploadErrorNotice } from '../../../components/files';
import { Card, IconButton, InfoRow, ProgressBar } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import type { PickedFile } from '../../../services/filePicker.service';
import type { AttachmentUpload } from './useAttachmentUpload';

interface UploadCardProps {
  file: PickedFile;
  upload: AttachmentUpload;
}

export function UploadCard({ file, upload }: UploadCardProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { formatFileSize, joinFacts } = useFormatters();
  const fileProps = { icon: getFileIcon(file.mime), title: file.fileName };

  if (upload.error) {
    return (
      <Card>
        <InfoRow
          {...fileProps}
          tone="danger"
          description={t('tickets.uploadFailed')}
          end={
            <IconButton
              icon="close"
              label={t('common:discard')}
              onPress={upload.discard}
            />
          }
        />
        <UploadErrorNotice error={upload.error} onRetry={upload.retry} />
      </Card>
    );
  }
  return (
    <Card>
      <InfoRow
        {...fileProps}
        description={joinFacts([
          t('tickets.uploading'),
          file.size > 0 && formatFileSize(file.size),
        ])}
      />
      <ProgressBar
        progress={upload.progress}
        accessibilityLabel={t('tickets.uploading')}
      />
    </Card>
  );
}

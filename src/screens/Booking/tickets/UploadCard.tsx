import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileIcon } from '../../../components/files';
import {
  Card,
  IconButton,
  InfoRow,
  Notice,
  ProgressBar,
} from '../../../components/ui';
import { useErrorMessages } from '../../../libs/errors';
import { useFormatters } from '../../../libs/format';
import { toApiError } from '../../../services/apiError';
import type { PickedFile } from '../../../services/filePicker.service';
import type { AttachmentUpload } from './useAttachmentUpload';

interface UploadCardProps {
  file: PickedFile;
  upload: AttachmentUpload;
}

export function UploadCard({ file, upload }: UploadCardProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { formatFileSize, joinFacts } = useFormatters();
  const { getErrorMessage } = useErrorMessages();
  const fileProps = { icon: getFileIcon(file.mime), title: file.fileName };

  if (upload.error) {
    const { code } = toApiError(upload.error);
    const isFileRefused = code === 'invalid_input' || code === 'file_too_large';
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
        <Notice
          tone="danger"
          message={getErrorMessage(upload.error)}
          action={
            isFileRefused
              ? undefined
              : { label: t('common:retry'), onPress: upload.retry }
          }
        />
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileSourceSheet } from '../../components/files';
import {
  Button,
  Card,
  FieldError,
  InfoRow,
  useSheet,
} from '../../components/ui';
import { isolateText } from '../../libs/format';
import { AddFileButton } from './AddFileButton';
import { PendingUploadCard } from './PendingUploadCard';
import type { LicenceUpload } from './useLicenceUpload';
import type { RegistrationForm } from './useRegistrationForm';

interface LicenceStepProps {
  form: RegistrationForm;
  upload: LicenceUpload;
}

export function LicenceStep({ form, upload }: LicenceStepProps): ReactElement {
  const { t } = useTranslation('agency');
  const sourceSheet = useSheet();
  const { licenceFileId, licenceFileName } = form.watch();
  const { pendingFile } = upload;

  return (
    <>
      {pendingFile && (
        <PendingUploadCard
          file={pendingFile}
          progress={upload.progress}
          error={upload.error}
          onRetry={() => upload.uploadFile(pendingFile)}
          onReplace={sourceSheet.open}
        />
      )}
      {!pendingFile && licenceFileId === '' && (
        <AddFileButton onPress={sourceSheet.open} />
      )}
      {!pendingFile && licenceFileId !== '' && (
        <Card>
          <InfoRow
            icon="check"
            tone="success"
            title={isolateText(licenceFileName || t('upload.previousFile'))}
            description={t('upload.uploaded')}
          />
          <Button
            variant="subtle"
            size="small"
            label={t('upload.replace')}
            onPress={sourceSheet.open}
          />
        </Card>
      )}
      <FieldError message={form.formState.errors.licenceFileId?.message} />
      <Card>
        <InfoRow
          icon="crop-free"
          title={t('registration.legibleTitle')}
          description={t('registration.legibleMessage')}
        />
        <InfoRow
          icon="shield-lock-outline"
          title={t('registration.privateTitle')}
          description={t('registration.privateMessage')}
        />
      </Card>
      <FileSourceSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={t('upload.add')}
        onPick={upload.uploadFile}
      />
    </>
  );
}

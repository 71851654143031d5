import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { SubmitButton } from '../../../components/data';
import { FileSourceSheet } from '../../../components/files';
import { Button, Footer, useSheet } from '../../../components/ui';
import type { WorkspaceProps } from '../workspace';
import type { AttachmentUpload } from './useAttachmentUpload';

interface TicketsFooterProps extends WorkspaceProps {
  upload: AttachmentUpload;
}

export function TicketsFooter({
  booking,
  actions,
  upload,
}: TicketsFooterProps): ReactElement {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();
  const sourceSheet = useSheet();
  const uploadLabel = t(`tickets.upload.${role}`);
  const hasFiles = booking.attachments.length > 0;

  return (
    <Footer>
      <SubmitButton
        label={uploadLabel}
        icon="tray-arrow-up"
        variant={role === 'agent' && !hasFiles ? 'primary' : 'outline'}
        isDisabled={upload.isUploading}
        onPress={sourceSheet.open}
      />
      {hasFiles && booking.allowedActions.includes('mark_ticketed') && (
        <Button
          label={t('markTicketed.action')}
          icon="check"
          onPress={() => actions.openSheet('markTicketed')}
        />
      )}
      <FileSourceSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={uploadLabel}
        onPick={upload.start}
      />
    </Footer>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyRole } from '../../../components/bookings';
import { QueryScrollView } from '../../../components/data';
import { EmptyState, Text } from '../../../components/ui';
import type { SectionProps, WorkspaceProps } from '../workspace';
import { AttachmentCard } from './AttachmentCard';
import { TicketsFooter } from './TicketsFooter';
import { TripBanner } from './TripBanner';
import { UploadCard } from './UploadCard';
import type { AttachmentUpload } from './useAttachmentUpload';

interface TicketsProps extends SectionProps, WorkspaceProps {
  upload: AttachmentUpload;
}

export function Tickets({
  booking,
  query,
  actions,
  upload,
}: TicketsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();
  const { attachments, status } = booking;
  const isEmpty = attachments.length === 0 && !upload.file;
  const emptyKey = status === 'cancelled' ? status : role;

  return (
    <>
      <QueryScrollView query={query}>
        {isEmpty ? (
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t(`tickets.empty.${emptyKey}.title`)}
            message={t(`tickets.empty.${emptyKey}.message`)}
          />
        ) : (
          <>
            <TripBanner trip={booking.trip} />
            {upload.file && <UploadCard file={upload.file} upload={upload} />}
            {[...attachments].reverse().map(attachment => (
              <AttachmentCard key={attachment.id} attachment={attachment} />
            ))}
            <Text variant="footnote" color="textMuted" align="center">
              {t('tickets.offlineHint')}
            </Text>
          </>
        )}
      </QueryScrollView>
      {booking.allowedActions.includes('upload_attachment') && (
        <TicketsFooter booking={booking} actions={actions} upload={upload} />
      )}
    </>
  );
}

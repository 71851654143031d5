import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MutationSheet } from '../../../components/data';
import { IconButton, useSheet } from '../../../components/ui';
import { spacing } from '../../../libs/theme';
import { useDeleteAttachmentMutation } from '../../../store/api/attachments.api';
import type { Attachment } from '../../../types/api.generated';

export function DeleteAttachmentButton({
  attachment,
}: {
  attachment: Attachment;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const [deleteAttachment, mutation] = useDeleteAttachmentMutation();
  const sheet = useSheet();
  const { fileName } = attachment;

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        label={t('tickets.delete.action', { fileName })}
        onPress={sheet.open}
        style={styles.button}
      />
      <MutationSheet
        isDestructive
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        mutation={mutation}
        title={t('tickets.delete.title')}
        message={t('tickets.delete.message', { fileName })}
        confirmLabel={t('tickets.delete.confirm')}
        successMessage={t('tickets.delete.done')}
        onConfirm={() => deleteAttachment(attachment)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginEnd: -spacing.sm } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFileIcon } from '../../../components/files';
import {
  Badge,
  Card,
  Icon,
  InfoRow,
  Notice,
  ProgressBar,
  Touchable,
} from '../../../components/ui';
import { useErrorMessages } from '../../../libs/errors';
import { useFormatters } from '../../../libs/format';
import { sizes, spacing } from '../../../libs/theme';
import { useCachedFile, useCurrentUser } from '../../../store/hooks';
import type { Attachment } from '../../../types/api.generated';
import { DeleteAttachmentButton } from './DeleteAttachmentButton';

export function AttachmentCard({
  attachment,
}: {
  attachment: Attachment;
}): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { formatFileSize, formatInstant, joinFacts } = useFormatters();
  const { getErrorMessage } = useErrorMessages();
  const { id, fileName, mime, size, createdAt, uploaderId } = attachment;
  const { cachedFile, progress, error, hasNoViewer, openFile } = useCachedFile(
    attachment,
    `/attachments/${id}`,
  );
  const isOwn = useCurrentUser().id === uploaderId;

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          aria-label={t('tickets.open', { fileName })}
          disabled={progress !== undefined}
          onPress={openFile}
          style={styles.file}
        >
          <InfoRow
            icon={getFileIcon(mime)}
            tone="accent"
            title={fileName}
            description={joinFacts([
              formatFileSize(size),
              formatInstant(createdAt),
            ])}
            end={
              <Icon
                name={cachedFile ? 'open-in-new' : 'tray-arrow-down'}
                size={22}
              />
            }
          />
        </Touchable>
        {isOwn && <DeleteAttachmentButton attachment={attachment} />}
      </View>
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('tickets.downloading')}
        />
      )}
      {cachedFile && (
        <Badge tone="success" icon="check" label={t('tickets.cached')} />
      )}
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: openFile }}
        />
      )}
      {hasNoViewer && <Notice tone="danger" message={t('tickets.noViewer')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  file: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});

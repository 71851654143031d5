import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { getFileIcon } from '../../components/files';
import {
  Button,
  Divider,
  InfoRow,
  Notice,
  ProgressBar,
  Touchable,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import { isolateText, useFormatters } from '../../libs/format';
import { createStyles, radius } from '../../libs/theme';
import { useCachedFile } from '../../store/hooks';
import type { LicenceFile } from '../../types/api.generated';

/** Previews a photo inline. Any licence opens in the system viewer, which can zoom. */
export function LicenceFileView({ file }: { file: LicenceFile }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['reviewer', 'agency', 'common']);
  const { formatFileSize } = useFormatters();
  const { getErrorMessage } = useErrorMessages();
  const { cachedFile, progress, error, hasNoViewer, loadFile, openFile } =
    useCachedFile(file, `/licence-files/${file.id}`);
  const [canPreview, setCanPreview] = useState(file.mime.startsWith('image/'));

  useEffect(() => {
    if (canPreview) {
      void loadFile();
    }
  }, [canPreview, loadFile]);

  return (
    <>
      <Divider />
      {canPreview && cachedFile && (
        <Touchable aria-label={t('agency:licenceFile')} onPress={openFile}>
          <Image
            source={{ uri: cachedFile.uri }}
            resizeMode="contain"
            onError={() => setCanPreview(false)}
            style={styles.preview}
          />
        </Touchable>
      )}
      <InfoRow
        icon={getFileIcon(file.mime)}
        tone="accent"
        title={isolateText(file.fileName)}
        description={formatFileSize(file.size)}
        end={
          <Button
            variant="outline"
            size="small"
            label={t('licence.open')}
            isDisabled={progress !== undefined}
            onPress={openFile}
          />
        }
      />
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('licence.downloading')}
        />
      )}
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{
            label: t('common:retry'),
            onPress: canPreview ? loadFile : openFile,
          }}
        />
      )}
      {hasNoViewer && <Notice tone="danger" message={t('licence.noViewer')} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import {
  PermissionDeniedError,
  type FilePicker,
  type Permission,
  type PickedFile,
} from '../../services/filePicker.service';
import { Notice, Sheet, type IconName } from '../ui';
import type { BaseSheetProps } from '../ui/sheets/SheetModal';
import { SheetRow } from '../ui/sheets/SheetRow';

const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

const SOURCES: { method: keyof FilePicker; icon: IconName }[] = [
  { method: 'pickDocument', icon: 'file-document-outline' },
  { method: 'pickLibraryPhoto', icon: 'image-outline' },
  { method: 'takePhoto', icon: 'camera-outline' },
];

type PickFailure = Permission | 'tooLarge' | 'unreadable';

interface FileSourceSheetProps extends BaseSheetProps {
  onPick: (file: PickedFile) => void;
}

/** Picks a document, a library photo or a camera photo. It stays open until a file is picked. */
export function FileSourceSheet({
  onPick,
  onClose,
  ...sheetProps
}: FileSourceSheetProps): ReactElement {
  const { t } = useTranslation('components');
  const { filePicker } = useDependencies();
  const [failure, setFailure] = useState<PickFailure>();

  function handleClose(): void {
    setFailure(undefined);
    onClose();
  }

  async function pickFile(method: keyof FilePicker): Promise<void> {
    setFailure(undefined);
    try {
      const file = await filePicker[method]();
      if (file && file.size > MAX_UPLOAD_BYTES) {
        setFailure('tooLarge');
      } else if (file) {
        onClose();
        onPick(file);
      }
    } catch (error) {
      setFailure(
        error instanceof PermissionDeniedError
          ? error.permission
          : 'unreadable',
      );
    }
  }

  const isDenied = failure === 'camera' || failure === 'photoLibrary';
  const settingsAction = {
    label: t('fileSource.openSettings'),
    onPress: () => Linking.openSettings(),
  };

  return (
    <Sheet {...sheetProps} onClose={handleClose}>
      <View>
        {SOURCES.map(({ method, icon }) => (
          <SheetRow
            key={method}
            icon={icon}
            label={t(`fileSource.${method}`)}
            onPress={() => pickFile(method)}
          />
        ))}
      </View>
      {failure && (
        <Notice
          tone="danger"
          message={t(`fileSource.failure.${failure}`)}
          action={isDenied ? settingsAction : undefined}
        />
      )}
    </Sheet>
  );
}

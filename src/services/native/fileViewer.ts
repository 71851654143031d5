import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

export async function openInSystemViewer(
  path: string,
  mime: string,
): Promise<void> {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.openDocument(path);
  } else {
    await BlobUtil.android.actionViewIntent(path, mime);
  }
}

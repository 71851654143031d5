import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../clipboard.service';

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: async text => NativeClipboard.setString(text),
};

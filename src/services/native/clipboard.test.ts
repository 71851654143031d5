import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
const nativeClipboard = jest.mocked(NativeClipboard);

describe('clipboard', () => {
  it('copies text', async () => {
    await clipboard.setText('K7M4QX');

    expect(nativeClipboard.setString).toHaveBeenCalledWith('K7M4QX');
  });

  it('reads text', async () => {
    nativeClipboard.getString.mockResolvedValue('1 EK 002');

    await expect(clipboard.getText()).resolves.toBe('1 EK 002');
  });

  it('rejects when the system denies reading', async () => {
    nativeClipboard.getString.mockRejectedValue(new Error('denied'));

    await expect(clipboard.getText()).rejects.toThrow('denied');
  });
});

import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { openInSystemViewer } from './fileViewer';

jest.mock('react-native-blob-util', () => ({
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
}));

const PATH = '/downloads/ticket.pdf';
const MIME = 'application/pdf';

afterEach(() => jest.restoreAllMocks());

describe('openInSystemViewer', () => {
  it('previews the document on iOS', async () => {
    await openInSystemViewer(PATH, MIME);

    expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith(PATH);
  });

  it('starts a view intent on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await openInSystemViewer(PATH, MIME);

    expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(PATH, MIME);
  });

  it('rejects when no app can display the file', async () => {
    jest
      .mocked(BlobUtil.ios.openDocument)
      .mockRejectedValueOnce(new Error('not supported'));

    await expect(openInSystemViewer(PATH, MIME)).rejects.toThrow(
      'not supported',
    );
  });
});

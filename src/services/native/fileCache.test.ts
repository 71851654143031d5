import { downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type { RemoteFile } from '../fileCache.service';
import { fileCache } from './fileCache';

let mockPaths: string[];

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  exists: async (prefix: string) =>
    mockPaths.some(path => path.startsWith(prefix)),
  async moveFile(source: string, destination: string) {
    mockPaths = mockPaths.map(path => (path === source ? destination : path));
  },
  async unlink(prefix: string) {
    mockPaths = mockPaths.filter(path => !path.startsWith(prefix));
  },
}));
jest.mock('react-native-blob-util', () => ({
  ios: { openDocument: jest.fn() },
}));

const TICKET = { id: '1', fileName: 'ticket.pdf', mime: 'application/pdf' };

function downloadToCache(file: RemoteFile, statusCode = 200) {
  jest.mocked(downloadFile).mockImplementation(({ toFile }) => {
    mockPaths.push(toFile);
    return {
      jobId: 1,
      promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: 1 }),
    };
  });
  return fileCache.download(file, {
    url: 'https://api.example.com',
    accessToken: 'token',
  });
}

beforeEach(() => {
  mockPaths = [];
});

describe('fileCache', () => {
  it('finds nothing before a download', async () => {
    await expect(fileCache.find(TICKET)).resolves.toBeNull();
  });

  it('finds a downloaded file at a local URI', async () => {
    await downloadToCache(TICKET);

    await expect(fileCache.find(TICKET)).resolves.toEqual({
      ...TICKET,
      uri: 'file:///documents/downloads/1/ticket.pdf',
    });
  });

  it('excludes downloads from backups', async () => {
    await downloadToCache(TICKET);

    expect(mkdir).toHaveBeenCalledWith('/documents/downloads/1', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('leaves no file after a failed download', async () => {
    await expect(downloadToCache(TICKET, 500)).rejects.toThrow(
      'HTTP status 500',
    );

    expect(mockPaths).toEqual([]);
  });

  it.each([
    ['رخصة.pdf', 'application/pdf', 'رخصة.pdf'],
    ['photo.jpg', 'image/heic', 'photo.heic'],
    ['../a#b.pdf', 'application/pdf', '___a_b.pdf'],
  ])('stores %s of type %s as %s', async (fileName, mime, expected) => {
    await downloadToCache({ id: '1', fileName, mime });

    expect(mockPaths).toEqual([`/documents/downloads/1/${expected}`]);
  });

  it('opens a downloaded file by its path', async () => {
    await fileCache.open(await downloadToCache(TICKET));

    expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith(
      '/documents/downloads/1/ticket.pdf',
    );
  });

  it('removes every file on clear', async () => {
    await downloadToCache(TICKET);

    await fileCache.clear();

    expect(mockPaths).toEqual([]);
  });
});

import { pick } from '@react-native-documents/picker';
import { pickDocument } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
const pickMock = pick as jest.Mock;

describe('pickDocument', () => {
  it('returns the document with its form part', async () => {
    const formPart = {
      uri: 'content://documents/7',
      name: 'رخصة.pdf',
      type: 'application/pdf',
    };
    pickMock.mockResolvedValue([{ ...formPart, size: 2048 }]);

    await expect(pickDocument()).resolves.toEqual({
      fileName: 'رخصة.pdf',
      mime: 'application/pdf',
      size: 2048,
      formPart,
    });
  });

  it('fills in metadata that the provider omits', async () => {
    pickMock.mockResolvedValue([
      { uri: 'content://documents/7', name: null, type: null, size: null },
    ]);

    await expect(pickDocument()).resolves.toMatchObject({
      fileName: '7',
      mime: 'application/octet-stream',
      size: 0,
    });
  });

  it('returns null on cancellation', async () => {
    pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(pickDocument()).resolves.toBeNull();
  });

  it('rejects when the picker fails', async () => {
    const failure = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    pickMock.mockRejectedValue(failure);

    await expect(pickDocument()).rejects.toBe(failure);
  });
});

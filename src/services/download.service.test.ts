import { downloadFile } from './download.service';
import { DownloadError, type DownloadOptions } from './fileCache.service';

const TICKET = { id: '1', fileName: 'ticket.pdf', mime: 'application/pdf' };
const CACHED_TICKET = { ...TICKET, uri: 'file:///downloads/ticket.pdf' };

/** Downloads with the token `initial`, whose replacement is `refreshed`. */
function downloadWithErrors(errorsByToken: Record<string, DownloadError>) {
  return downloadFile(
    {
      fileCache: {
        async download(_file, { accessToken }: DownloadOptions) {
          if (errorsByToken[accessToken]) {
            throw errorsByToken[accessToken];
          }
          return CACHED_TICKET;
        },
      },
      httpClient: {
        getAccessToken: async () => 'initial',
        refreshAccessToken: async () => 'refreshed',
      },
    },
    TICKET,
    { url: 'https://api.example.com/attachments/1' },
  );
}

describe('downloadFile', () => {
  it('retries with a refreshed token after a 401', async () => {
    const result = downloadWithErrors({
      initial: new DownloadError('http', 401),
    });

    await expect(result).resolves.toBe(CACHED_TICKET);
  });

  it('fails when the refreshed token is refused too', async () => {
    const refusal = new DownloadError('http', 401);

    const result = downloadWithErrors({ initial: refusal, refreshed: refusal });

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each([
    ['forbidden', new DownloadError('http', 403)],
    ['unavailable', new DownloadError('http', 502)],
    ['timeout', new DownloadError('timeout')],
  ])('fails with code %s without a retry', async (code, error) => {
    await expect(downloadWithErrors({ initial: error })).rejects.toMatchObject({
      code,
    });
  });
});

import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { DownloadError } from '../fileCache.service';
import { downloadToPath } from './fileDownload';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

const JOB_ID = 7;

/** Starts a download whose native job the test controls. `outcome` is its error, if any. */
function startDownload() {
  let endJob!: (statusCode: number) => void;
  let failJob!: (error: Error) => void;
  jest.mocked(downloadFile).mockReturnValue({
    jobId: JOB_ID,
    promise: new Promise((resolve, reject) => {
      endJob = statusCode =>
        resolve({ jobId: JOB_ID, statusCode, bytesWritten: 0 });
      failJob = reject;
    }),
  });
  const onProgress = jest.fn();
  const outcome = downloadToPath('/downloads/partial', {
    url: 'https://api.example.com/attachments/1',
    accessToken: 'token',
    onProgress,
  }).catch(error => error);
  const [options] = jest.mocked(downloadFile).mock.lastCall!;
  const emitProgress = (bytesWritten: number) =>
    options.progress!({ jobId: JOB_ID, contentLength: 100, bytesWritten });
  return { outcome, options, onProgress, emitProgress, endJob, failJob };
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('downloadToPath', () => {
  it('sends the access token', () => {
    const { options } = startDownload();

    expect(options.headers).toEqual({ Authorization: 'Bearer token' });
  });

  it('reports progress as a fraction', () => {
    const { emitProgress, onProgress } = startDownload();

    emitProgress(25);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('completes a slow download that keeps making progress', async () => {
    const { outcome, emitProgress, endJob } = startDownload();

    jest.advanceTimersByTime(14_000);
    emitProgress(50);
    jest.advanceTimersByTime(14_000);
    endJob(200);

    expect(await outcome).toBeUndefined();
  });

  it('stops the job after 15 s without progress', async () => {
    const { outcome } = startDownload();

    jest.advanceTimersByTime(15_000);

    expect(await outcome).toEqual(new DownloadError('timeout'));
    expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  it('reports the status when the server denies access', async () => {
    const { outcome, endJob } = startDownload();

    endJob(403);

    expect(await outcome).toEqual(new DownloadError('http', 403));
  });

  it('reports a network failure', async () => {
    const { outcome, failJob } = startDownload();

    failJob(new Error('connection reset'));

    expect(await outcome).toEqual(new DownloadError('network'));
  });
});

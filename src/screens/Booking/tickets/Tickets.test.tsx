import { screen, waitFor } from '@testing-library/react-native';
import { createBookingApp } from '../../../../dev/testing/createBookingApp';
import { waitForCalls } from '../../../../dev/testing/recordings';
import { pressButton } from '../../../../dev/testing/userActions';
import { buildAttachment } from '../../../../dev/testing/fixtures/bookings';
import { buildAgent } from '../../../../dev/testing/fixtures/users';
import { DownloadError } from '../../../services/fileCache.service';
import type { User } from '../../../types/api.generated';

const UPLOAD_ROUTE = 'POST /bookings/{id}/attachments';

async function openTickets(user?: User) {
  const app = await createBookingApp(
    { attachments: [buildAttachment()] },
    user,
  );
  jest.spyOn(app.dependencies.filePicker, 'pickDocument').mockResolvedValue({
    fileName: 'تذكرة.pdf',
    mime: 'application/pdf',
    size: 8,
    formPart: new Blob(['%PDF-1.4']),
  });
  await app.openSection('tickets');
  return { ...app, fileCache: app.dependencies.fileCache };
}

async function attachTicket() {
  await pressButton('Attach a ticket');
  await pressButton(/PDF/);
}

describe('opening a ticket', () => {
  it('shows the progress of the download', async () => {
    const { fileCache } = await openTickets();
    jest
      .spyOn(fileCache, 'download')
      .mockImplementation((_file, { onProgress }) => {
        onProgress?.(0.4);
        return new Promise(() => {});
      });

    await pressButton('Open ticket.pdf');

    expect(
      await screen.findByRole('progressbar', { value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  it('works after an offline restart, once downloaded', async () => {
    const { fileCache, ...app } = await openTickets();
    await pressButton('Open ticket.pdf');
    await screen.findByText('Available offline');
    await app.terminate();
    await app.setOnline(false);
    app.api.dropResponses('GET /bookings/{id}');
    jest
      .spyOn(fileCache, 'download')
      .mockRejectedValue(new DownloadError('network'));
    const openFile = jest.spyOn(fileCache, 'open');
    await app.openSection('tickets');

    await pressButton('Open ticket.pdf');

    await waitFor(() =>
      expect(openFile).toHaveBeenCalledWith(
        expect.objectContaining({ id: 'attachment-1' }),
      ),
    );
  });

  it('retries a failed download', async () => {
    const { fileCache } = await openTickets();
    jest
      .spyOn(fileCache, 'download')
      .mockRejectedValueOnce(new DownloadError('network'));

    await pressButton('Open ticket.pdf');
    await pressButton('Retry');

    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  });

  it('reports a missing viewer', async () => {
    const { fileCache } = await openTickets();
    jest
      .spyOn(fileCache, 'open')
      .mockRejectedValue(new Error('no viewer for application/pdf'));

    await pressButton('Open ticket.pdf');

    expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
  });
});

describe('uploading a ticket', () => {
  it('shows a progress bar', async () => {
    const app = await openTickets(buildAgent());
    app.api.withholdResponses(UPLOAD_ROUTE);

    await attachTicket();

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading' }),
    ).toBeOnTheScreen();
  });

  it('reuses the idempotency key after a lost response', async () => {
    const app = await openTickets(buildAgent());
    app.api.dropResponses(UPLOAD_ROUTE);

    await attachTicket();
    await pressButton('Retry');

    const calls = await waitForCalls(app, UPLOAD_ROUTE, 2);
    const keys = calls.map(call => call.headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('names the limit that refused the file', async () => {
    const app = await openTickets(buildAgent());
    app.api.setProblem(UPLOAD_ROUTE, {
      status: 409,
      code: 'attachment_limit',
      limit: 30,
    });

    await attachTicket();

    expect(await screen.findByText(/limit of 30 files/)).toBeOnTheScreen();
  });
});

describe('deleting a ticket', () => {
  it('deletes it after a confirmation', async () => {
    const app = await openTickets(buildAgent());
    app.api.setResponse('DELETE /attachments/{id}', undefined);

    await pressButton('Delete ticket.pdf');
    await pressButton('Delete file');

    expect(await waitForCalls(app, 'DELETE /attachments/{id}')).toMatchObject([
      { id: 'attachment-1' },
    ]);
  });

  it('is offered only to the uploader', async () => {
    await openTickets();

    expect(screen.queryByLabelText('Delete ticket.pdf')).not.toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';

async function launchDeleteAccount() {
  const app = await createTestApp();
  app.api.setResponse('GET /me/deletion-summary', {
    paidBookings: [],
    openRequestCount: 2,
    unpaidBookingCount: 0,
    liveOfferCount: 0,
  });
  await app.launch('DeleteAccount');
  await screen.findByRole('button', { name: 'Delete my account' });
  return app;
}

async function confirmDeletion() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Delete permanently' }),
  );
}

describe('DeleteAccountScreen', () => {
  it('names only the consequences that apply', async () => {
    await launchDeleteAccount();

    expect(screen.getByText('2 open requests are cancelled')).toBeOnTheScreen();
    expect(screen.queryByText(/unpaid booking/)).toBeNull();
  });

  it('signs out once the server accepts the deletion', async () => {
    const { api, dependencies } = await launchDeleteAccount();
    api.setResponse('DELETE /me', undefined);

    await confirmDeletion();

    await waitFor(async () =>
      expect(await dependencies.secureStore.getItem('session')).toBeNull(),
    );
  });

  it('stays signed in when the deletion fails', async () => {
    const { api, dependencies } = await launchDeleteAccount();
    api.setProblem('DELETE /me', { status: 503, code: 'unavailable' });

    await confirmDeletion();

    await screen.findByRole('alert');
    expect(await dependencies.secureStore.getItem('session')).not.toBeNull();
  });

  it('disables deletion while offline', async () => {
    const app = await launchDeleteAccount();

    await app.setOnline(false);

    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });
});

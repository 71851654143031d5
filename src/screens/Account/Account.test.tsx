import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildAgent,
  buildTraveller,
} from '../../../dev/testing/fixtures/users';

async function launchAccount(user = buildTraveller()) {
  const app = await createTestApp({ user });
  await app.launch('Tabs', { screen: 'Account' });
  return app;
}

describe('AccountScreen', () => {
  it("shows an agent's agency", async () => {
    await launchAccount(buildAgent());

    expect(screen.getByText('Marsa Voyages')).toBeOnTheScreen();
  });

  it('shows the app version', async () => {
    await launchAccount();

    expect(screen.getByText('1.0.0')).toBeOnTheScreen();
  });

  it('has no notification controls for a reviewer', async () => {
    await launchAccount(buildTraveller({ role: 'reviewer' }));

    expect(screen.getByText('Reviewer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Notification/ })).toBeNull();
  });

  it('keeps the chosen appearance after a restart', async () => {
    const app = await launchAccount();
    fireEvent.press(screen.getByRole('button', { name: /Appearance/ }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    await app.terminate();
    await app.launch('Tabs', { screen: 'Account' });

    expect(
      screen.getByRole('button', { name: /Appearance/ }),
    ).toHaveTextContent(/Dark/);
  });

  it('mirrors the layout when Arabic is chosen', async () => {
    const { dependencies } = await launchAccount();

    fireEvent.press(screen.getByRole('button', { name: /Language/ }));
    fireEvent.press(await screen.findByRole('radio', { name: /العربية/ }));

    await waitFor(() =>
      expect(dependencies.layoutDirection.getDirection()).toBe('rtl'),
    );
  });

  it('removes the tokens when sign-out is confirmed', async () => {
    const { dependencies } = await launchAccount();
    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    const sheet = within(await screen.findByLabelText('Sign out?'));

    fireEvent.press(sheet.getByRole('button', { name: 'Sign out' }));

    await waitFor(async () =>
      expect(await dependencies.secureStore.getItem('session')).toBeNull(),
    );
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../dev/testing/createTestApp';
import { buildTraveller } from '../dev/testing/fixtures/users';

describe('App', () => {
  it('shows the offline banner when the connection drops', async () => {
    const app = await createTestApp();
    await app.launch();

    await app.setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('tells the server the language that the app is in', async () => {
    const app = await createTestApp({ locale: 'ar' });
    app.api.setResponse('GET /me', buildTraveller({ locale: 'en' }));
    app.api.setResponse('PATCH /me/settings', buildTraveller({ locale: 'ar' }));

    await app.launch();

    await waitFor(() =>
      expect(app.api.getCalls('PATCH /me/settings')[0]?.body).toEqual({
        locale: 'ar',
      }),
    );
  });

  it('offers a restart when rendering throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await createTestApp({
      user: buildTraveller({ role: 'unknown' as never }),
    });
    const restartApp = jest.spyOn(app.dependencies, 'restartApp');
    await app.launch();

    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(restartApp).toHaveBeenCalled();
  });
});

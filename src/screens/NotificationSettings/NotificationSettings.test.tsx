import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildTraveller } from '../../../dev/testing/fixtures/users';

const getOffersSwitch = () => screen.getByRole('switch', { name: 'Offers' });

describe('NotificationSettingsScreen', () => {
  it('saves one switch and keeps the others', async () => {
    const app = await createTestApp();
    app.api.setResponse('PATCH /me/settings', ({ body }) =>
      buildTraveller(body),
    );
    await app.launch('NotificationSettings');

    fireEvent.press(getOffersSwitch());

    const expected = {
      offers: false,
      bookings: true,
      messages: true,
      email: true,
    };
    await waitFor(() =>
      expect(app.api.getCalls('PATCH /me/settings')).toMatchObject([
        { body: { notificationSettings: expected } },
      ]),
    );
  });

  it('moves the switch before the server responds', async () => {
    const app = await createTestApp();
    app.api.withholdResponses('PATCH /me/settings');
    await app.launch('NotificationSettings');

    fireEvent.press(getOffersSwitch());

    await waitFor(() => expect(getOffersSwitch()).not.toBeChecked());
  });

  it('moves the switch back when saving fails', async () => {
    const app = await createTestApp();
    app.api.dropResponses('PATCH /me/settings');
    await app.launch('NotificationSettings');

    fireEvent.press(getOffersSwitch());

    await screen.findByRole('alert');
    expect(getOffersSwitch()).toBeChecked();
  });

  it('disables the switches while offline', async () => {
    const app = await createTestApp();
    await app.launch('NotificationSettings');

    await app.setOnline(false);

    expect(getOffersSwitch()).toBeDisabled();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildTraveller } from '../../../dev/testing/fixtures/users';

async function launchWithEditedName() {
  const app = await createTestApp();
  await app.launch('EditProfile');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Layla Karam');
  return app;
}

describe('EditProfileScreen', () => {
  it('saves the edited profile', async () => {
    const app = await launchWithEditedName();
    app.api.setResponse('PUT /me/profile', ({ body }) => buildTraveller(body));

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByRole('heading', { name: 'Requests' });
    expect(app.api.getCalls('PUT /me/profile')).toMatchObject([
      { body: { name: 'Layla Karam', givenName: 'Layla', country: 'GB' } },
    ]);
  });

  it('keeps the typed text when saving fails', async () => {
    const app = await launchWithEditedName();
    app.api.dropResponses('PUT /me/profile');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
      'Layla Karam',
    );
  });

  it('leaves unsaved changes only after a confirmation', async () => {
    await launchWithEditedName();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(
      await screen.findByRole('heading', { name: 'Requests' }),
    ).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildTraveller } from '../../../dev/testing/fixtures/users';
import errors from '../../libs/i18n/en/errors.json';

function submitPasswords(currentPassword: string, newPassword: string) {
  fireEvent.changeText(
    screen.getByLabelText('Current password'),
    currentPassword,
  );
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('ChangePasswordScreen', () => {
  it('stores the session that replaces the revoked one', async () => {
    const app = await createTestApp();
    app.api.setResponse('PUT /me/password', {
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
      user: buildTraveller(),
    });
    await app.launch('ChangePassword');

    submitPasswords('old password', 'new password');

    await screen.findByText('Password saved');
    expect(await app.dependencies.secureStore.getItem('session')).toContain(
      'refresh-2',
    );
  });

  it('refuses a short password', async () => {
    const app = await createTestApp();
    await app.launch('ChangePassword');

    submitPasswords('old password', 'short');

    expect(
      await screen.findByText('Use at least 8 characters.'),
    ).toBeOnTheScreen();
  });

  it('shows that the current password is wrong', async () => {
    const app = await createTestApp();
    app.api.setProblem('PUT /me/password', {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'currentPassword', code: 'wrong_password' }],
    });
    await app.launch('ChangePassword');

    submitPasswords('wrong password', 'new password');

    expect(
      await screen.findByText(errors.field.wrong_password),
    ).toBeOnTheScreen();
  });

  it('asks a Google account for no current password', async () => {
    const app = await createTestApp({
      user: buildTraveller({ hasPassword: false }),
    });

    await app.launch('ChangePassword');

    expect(
      screen.getByRole('heading', { name: 'Create a password' }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Current password')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { launchSignIn } from '../../../dev/testing/onboarding';

const RESET_ROUTE = 'POST /auth/reset-password';

async function launchResetPassword() {
  const app = await launchSignIn();
  app.api.setResponse('POST /auth/password-reset-code', undefined);
  await fillField('Email', 'layla@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');
  return app;
}

async function submitNewPassword() {
  await fillField('6-digit code', '123456');
  await fillField('New password', 'long enough');
  await pressButton('Save and sign in');
}

describe('ResetPassword', () => {
  it('sends the code to the address typed on the sign-in form', async () => {
    const app = await launchResetPassword();

    const { body } = await waitForCall(app, 'POST /auth/password-reset-code');

    expect(body).toEqual({ email: 'layla@example.com' });
  });

  it('submits the address, the code and the new password', async () => {
    const app = await launchResetPassword();
    app.api.withholdResponses(RESET_ROUTE);

    await submitNewPassword();

    const { body } = await waitForCall(app, RESET_ROUTE);
    expect(body).toEqual({
      email: 'layla@example.com',
      code: '123456',
      password: 'long enough',
    });
  });

  it('says when the code has expired', async () => {
    const app = await launchResetPassword();
    app.api.setProblem(RESET_ROUTE, {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'code', code: 'code_expired' }],
    });

    await submitNewPassword();

    expect(await screen.findByText(/no longer works/)).toBeOnTheScreen();
  });
});

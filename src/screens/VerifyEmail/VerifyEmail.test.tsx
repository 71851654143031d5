import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildTraveller } from '../../../dev/testing/fixtures/users';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const VERIFY_ROUTE = 'POST /auth/verify-email';
const RESEND_ROUTE = 'POST /auth/verification-code';

async function launchVerifyEmail() {
  const app = await createTestApp({
    user: buildTraveller({ setupStep: 'verify_email' }),
  });
  app.api.setProblem(VERIFY_ROUTE, {
    status: 400,
    code: 'invalid_input',
    errors: [{ field: 'code', code: 'wrong_code' }],
  });
  await app.launch();
  return app;
}

describe('VerifyEmail', () => {
  it.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456'])(
    'submits %s as 123456',
    async text => {
      const app = await launchVerifyEmail();

      await fillField('6-digit code', text);

      expect((await waitForCall(app, VERIFY_ROUTE)).body.code).toBe('123456');
    },
  );

  it('continues to the profile', async () => {
    const app = await launchVerifyEmail();
    const verifiedUser = buildTraveller({ setupStep: 'profile' });
    app.api.setResponse(VERIFY_ROUTE, () => {
      app.api.setResponse('GET /me', verifiedUser);
      return verifiedUser;
    });

    await fillField('6-digit code', '123456');

    expect(await screen.findByText('Tell us about you')).toBeOnTheScreen();
  });

  it('says when the code is wrong', async () => {
    await launchVerifyEmail();

    await fillField('6-digit code', '123456');

    expect(await screen.findByText(/code isn’t right/)).toBeOnTheScreen();
  });

  it('starts a new code when a digit follows a complete one', async () => {
    await launchVerifyEmail();
    await fillField('6-digit code', '123456');
    await screen.findByText(/code isn’t right/);

    await fillField('6-digit code', '1234569');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('9');
  });

  it('disables resending after a new code is sent', async () => {
    const app = await launchVerifyEmail();
    app.api.setResponse(RESEND_ROUTE, undefined);

    await pressButton('Send a new code');
    await screen.findByText('We sent a new code');

    expect(
      screen.getByRole('button', { name: /Send again in/ }),
    ).toBeDisabled();
  });

  it('says how long to wait when resending is rate-limited', async () => {
    const app = await launchVerifyEmail();
    app.api.setProblem(RESEND_ROUTE, { status: 429, code: 'rate_limited' });

    await pressButton('Send a new code');

    expect(await screen.findByText(/Try again in 1 min/)).toBeOnTheScreen();
  });

  it('returns to Welcome for a mistyped address', async () => {
    const app = await launchVerifyEmail();
    app.api.setResponse('POST /auth/logout', undefined);

    await pressButton('Start again');
    await pressButton('Skip');

    expect(await screen.findByText('Create account')).toBeOnTheScreen();
  });
});

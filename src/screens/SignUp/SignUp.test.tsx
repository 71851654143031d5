import { screen } from '@testing-library/react-native';
import { buildTraveller } from '../../../dev/testing/fixtures/users';
import { waitForCall } from '../../../dev/testing/recordings';
import {
  chooseOption,
  fillField,
  pressButton,
} from '../../../dev/testing/userActions';
import {
  createSession,
  GOOGLE_CREDENTIAL,
  launchWelcome,
} from '../../../dev/testing/onboarding';

async function launchSignUp(roleLabel = 'Traveller') {
  const app = await launchWelcome();
  await pressButton('Create account');
  await chooseOption(roleLabel);
  await pressButton('Continue');
  return app;
}

async function submitCredentials(password = 'long enough') {
  await fillField('Email', 'layla@example.com');
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('SignUp', () => {
  it('sends the chosen role and the language', async () => {
    const app = await launchSignUp('Agency');
    app.api.withholdResponses('POST /auth/signup');

    await submitCredentials();

    const { body } = await waitForCall(app, 'POST /auth/signup');
    expect(body).toEqual({
      email: 'layla@example.com',
      password: 'long enough',
      role: 'agent',
      locale: 'en',
    });
  });

  it('sends the chosen role with a Google credential', async () => {
    const app = await launchSignUp('Agency');
    jest
      .spyOn(app.dependencies.googleSignIn, 'signIn')
      .mockResolvedValue(GOOGLE_CREDENTIAL);
    app.api.withholdResponses('POST /auth/google');

    await pressButton('Continue with Google');

    const { body } = await waitForCall(app, 'POST /auth/google');
    expect(body).toEqual({ ...GOOGLE_CREDENTIAL, role: 'agent', locale: 'en' });
  });

  it('continues to the email code', async () => {
    const app = await launchSignUp();
    const user = buildTraveller({ setupStep: 'verify_email' });
    app.api.setResponse('POST /auth/signup', createSession(app, user));

    await submitCredentials();

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('refuses a password of 7 characters', async () => {
    await launchSignUp();

    await submitCredentials('1234567');

    expect(
      await screen.findByText('Use at least 8 characters.'),
    ).toBeOnTheScreen();
  });

  it("shows the server's refusal of a 74-byte password on its field", async () => {
    const app = await launchSignUp();
    app.api.setProblem('POST /auth/signup', {
      status: 400,
      code: 'invalid_input',
      errors: [{ field: 'password', code: 'password_too_long' }],
    });

    await submitCredentials('س'.repeat(37));

    expect(await screen.findByHintText(/too long/)).toHaveAccessibleName(
      'Password',
    );
  });
});

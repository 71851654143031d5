import { screen } from '@testing-library/react-native';
import { buildTraveller } from '../../../dev/testing/fixtures/users';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { createSession, launchSignIn } from '../../../dev/testing/onboarding';

async function submitCredentials(email = 'layla@example.com') {
  await fillField('Email', email);
  await fillField('Password', 'long enough');
  await pressButton('Sign in');
}

describe('SignIn', () => {
  it("opens the traveller's requests", async () => {
    const app = await launchSignIn();
    app.api.setResponse(
      'POST /auth/login',
      createSession(app, buildTraveller()),
    );

    await submitCredentials();

    expect(await screen.findByText('Post your first trip')).toBeOnTheScreen();
  });

  it('trims and lower-cases the email address', async () => {
    const app = await launchSignIn();
    app.api.withholdResponses('POST /auth/login');

    await submitCredentials(' Name@Example.COM ');

    const { body } = await waitForCall(app, 'POST /auth/login');
    expect(body.email).toBe('name@example.com');
  });

  it('refuses a malformed email address', async () => {
    await launchSignIn();

    await submitCredentials('layla@');

    expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  });

  it('says when the email and password do not match', async () => {
    const app = await launchSignIn();
    app.api.setProblem('POST /auth/login', {
      status: 401,
      code: 'invalid_credentials',
    });

    await submitCredentials();

    expect(await screen.findByText(/don’t match/)).toBeOnTheScreen();
  });

  it('keeps the typed text when the server is unreachable', async () => {
    const app = await launchSignIn();
    app.api.dropResponses('POST /auth/login');

    await submitCredentials();
    await screen.findByText(/can’t reach SafarSouq/);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
  });

  it('disables Sign in while offline', async () => {
    const app = await launchSignIn();
    await screen.findByText('Welcome back');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

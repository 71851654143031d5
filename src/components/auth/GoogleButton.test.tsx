import { screen } from '@testing-library/react-native';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import {
  GOOGLE_CREDENTIAL,
  launchSignIn,
} from '../../../dev/testing/onboarding';

const GOOGLE_ROUTE = 'POST /auth/google';

async function signInWithConflict(code: 'role_required' | 'link_required') {
  const app = await launchSignIn();
  jest
    .spyOn(app.dependencies.googleSignIn, 'signIn')
    .mockResolvedValue(GOOGLE_CREDENTIAL);
  app.api.setProblem(GOOGLE_ROUTE, { status: 409, code });
  await pressButton('Continue with Google');
  return app;
}

describe('Google sign-in', () => {
  it('shows no error when the user cancels', async () => {
    await launchSignIn();

    await pressButton('Continue with Google');
    await screen.findByRole('button', {
      name: 'Continue with Google',
      busy: false,
    });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says when the browser flow fails', async () => {
    const app = await launchSignIn();
    jest
      .spyOn(app.dependencies.googleSignIn, 'signIn')
      .mockRejectedValue(new Error('token exchange failed'));

    await pressButton('Continue with Google');

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });

  it("resubmits the credential with a new user's role", async () => {
    const app = await signInWithConflict('role_required');
    await screen.findByText('What brings you here?');

    await pressButton('Continue');

    const { body } = await waitForCall(app, GOOGLE_ROUTE, 1);
    expect(body).toMatchObject({ ...GOOGLE_CREDENTIAL, role: 'traveller' });
  });

  it('links an existing account with its password', async () => {
    const app = await signInWithConflict('link_required');
    await screen.findByText('Link your Google account');

    await fillField('Password', 'long enough');
    await pressButton('Link and sign in');

    const { body } = await waitForCall(app, GOOGLE_ROUTE, 1);
    expect(body).toEqual({ ...GOOGLE_CREDENTIAL, password: 'long enough' });
  });

  it('links an existing account with an emailed code', async () => {
    const app = await signInWithConflict('link_required');
    app.api.setResponse('POST /auth/google/link-code', undefined);

    await pressButton('Email me a code instead');
    await fillField('6-digit code', '123456');

    const { body } = await waitForCall(app, GOOGLE_ROUTE, 1);
    expect(body).toEqual({ ...GOOGLE_CREDENTIAL, code: '123456' });
  });
});

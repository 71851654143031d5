import {
  capture,
  clickButton,
  createTraveller,
  createUniqueEmail,
  failApi,
  fillField,
  goOffline,
  test,
} from '../support';
import {
  createAccount,
  enterEmailCode,
  openSignIn,
  signInWithGoogle,
} from '../support/onboarding';

test('first run', async ({ openApp, t }) => {
  const page = await openApp();
  await page.getByText(t('auth:slides.post.title')).waitFor();
  await capture(page, 'auth-slide-1');
  await clickButton(page, t('common:next'));
  await capture(page, 'auth-slide-2');
  await clickButton(page, t('common:next'));
  await capture(page, 'auth-slide-3');

  await clickButton(page, t('auth:slides.getStarted'));
  await capture(page, 'auth-welcome');

  await clickButton(page, t('auth:createAccount'));
  await capture(page, 'auth-role');

  await clickButton(page, t('common:continue'));
  await capture(page, 'auth-sign-up');

  await fillField(page, t('auth:email'), 'layla@');
  await clickButton(page, t('auth:createAccount'));
  await capture(page, 'auth-sign-up-invalid');
});

test('account setup', async ({ openApp, t }) => {
  const email = createUniqueEmail();
  const page = await openApp();
  await createAccount(page, t, 'traveller', { email, password: 'long enough' });
  await fillField(page, t('auth:code.label'), '481');
  await capture(page, 'auth-code');

  await fillField(page, t('auth:code.label'), '481205');
  await page.getByText(t('errors:field.wrong_code')).waitFor();
  await capture(page, 'auth-code-wrong');

  await enterEmailCode(page, t, email);
  await page.getByText(t('auth:profile.title')).waitFor();
  await capture(page, 'auth-profile');

  await clickButton(page, t('common:continue'));
  await capture(page, 'auth-profile-invalid');

  await clickButton(page, t('account:title'));
  await capture(page, 'auth-profile-menu');
});

test('sign in', async ({ openApp, t }) => {
  const page = await openApp();
  await openSignIn(page, t);
  await capture(page, 'auth-sign-in');

  await fillField(page, t('auth:email'), createUniqueEmail());
  await fillField(page, t('auth:password'), 'wrong password');
  await clickButton(page, t('auth:signIn'));
  await page.getByText(t('errors:api.invalid_credentials')).waitFor();
  await capture(page, 'auth-sign-in-refused');

  await clickButton(page, t('auth:signInForm.forgotPassword'));
  await capture(page, 'auth-forgot-password');

  await clickButton(page, t('auth:forgotPassword.submit'));
  await page.getByText(t('auth:resetPassword.title')).waitFor();
  await capture(page, 'auth-reset-password');

  await goOffline(page);
  await capture(page, 'auth-offline');
});

test('linking Google', async ({ openApp, t }) => {
  const { email } = await createTraveller();
  const page = await openApp();
  await openSignIn(page, t);
  const restoreApi = await failApi(page, '/auth/google');
  await signInWithGoogle(page, t, email);
  await page.getByRole('alert').waitFor();
  await capture(page, 'auth-google-error');

  await restoreApi();
  await signInWithGoogle(page, t, email);
  await page.getByText(t('auth:google.linkTitle')).waitFor();
  await capture(page, 'auth-google-password');

  await clickButton(page, t('auth:google.useCode'));
  await clickButton(page, t('auth:code.resend'));
  await capture(page, 'auth-google-code');
});

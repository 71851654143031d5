import {
  clickButton,
  createTraveller,
  createUniqueEmail,
  expect,
  fillField,
  signIn,
  test,
} from './support';
import {
  completeProfile,
  createAccount,
  enterEmailCode,
  openGooglePopup,
  openSignIn,
  signInWithGoogle,
  signInWithPassword,
} from './support/onboarding';

const PASSWORD = 'correct horse battery';

test('a traveller signs up and reaches Requests', async ({ openApp, t }) => {
  const email = createUniqueEmail();
  const page = await openApp();

  await createAccount(page, t, 'traveller', { email, password: PASSWORD });
  await enterEmailCode(page, t, email);
  await completeProfile(page, t);

  await expect(page.getByText('Post your first trip')).toBeVisible();
});

test('a traveller signs in with a password', async ({ openApp, t }) => {
  const traveller = await createTraveller();
  const page = await openApp();

  await signInWithPassword(page, t, traveller);

  await expect(page.getByText('Post your first trip')).toBeVisible();
});

test('a forgotten password is replaced with an emailed code', async ({
  openApp,
  t,
}) => {
  const { email } = await createTraveller();
  const page = await openApp();
  await openSignIn(page, t);

  await clickButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await clickButton(page, 'Send code');
  await enterEmailCode(page, t, email);
  await fillField(page, 'New password', PASSWORD);
  await clickButton(page, 'Save and sign in');

  await expect(page.getByText('Post your first trip')).toBeVisible();
  expect((await signIn({ email, password: PASSWORD })).user.email).toBe(email);
});

test.describe('Google sign-in', () => {
  test('asks a new user for a role, and needs no email code', async ({
    openApp,
    t,
  }) => {
    const page = await openApp();
    await openSignIn(page, t);

    await signInWithGoogle(page, t, createUniqueEmail());
    await page.getByRole('radio', { name: 'Agency' }).click();
    await clickButton(page, 'Continue');
    await completeProfile(page, t);

    await expect(page.getByText('Register your agency')).toBeVisible();
  });

  test('links an existing account with its password', async ({
    openApp,
    t,
  }) => {
    const { email, password } = await createTraveller();
    const page = await openApp();
    await openSignIn(page, t);

    await signInWithGoogle(page, t, email);
    await page.getByText('Link your Google account').waitFor();
    await fillField(page, 'Password', password);
    await clickButton(page, 'Link and sign in');

    await expect(page.getByText('Post your first trip')).toBeVisible();
  });

  test('links an existing account with an emailed code', async ({
    openApp,
    t,
  }) => {
    const { email } = await createTraveller();
    const page = await openApp();
    await openSignIn(page, t);

    await signInWithGoogle(page, t, email);
    await clickButton(page, 'Email me a code instead');
    await enterEmailCode(page, t, email);

    await expect(page.getByText('Post your first trip')).toBeVisible();
  });

  test('returns to the form without an error when cancelled', async ({
    openApp,
    t,
  }) => {
    const page = await openApp();
    await openSignIn(page, t);

    await clickButton(await openGooglePopup(page, t), 'Cancel');

    await expect(
      page.getByRole('button', { name: 'Continue with Google' }),
    ).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

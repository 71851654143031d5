import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildTraveller } from '../../../dev/testing/fixtures/users';
import { waitForCall } from '../../../dev/testing/recordings';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function launchProfileSetup() {
  const user = buildTraveller({
    setupStep: 'profile',
    name: '',
    givenName: '',
    country: undefined,
  });
  const app = await createTestApp({ user });
  app.api.withholdResponses('PUT /me/profile');
  await app.launch();
  return app;
}

async function fillRequiredFields() {
  await fillField('Full name', 'عبد الله الحربي');
  await fillField('First name', 'عبد الله');
  await pressButton('Country');
  await fillField('Search countries', 'saudi');
  await pressButton('Saudi Arabia, SA');
}

describe('ProfileSetup', () => {
  it('sends the names as typed, and no phone', async () => {
    const app = await launchProfileSetup();
    await fillRequiredFields();

    await pressButton('Continue');

    const { body } = await waitForCall(app, 'PUT /me/profile');
    expect(body).toEqual({
      name: 'عبد الله الحربي',
      givenName: 'عبد الله',
      country: 'SA',
    });
  });

  it('sends a phone number in ASCII digits', async () => {
    const app = await launchProfileSetup();
    await fillRequiredFields();
    await fillField('Phone (optional)', '٠٥٠١٢٣٤٥٦٧');

    await pressButton('Continue');

    const { body } = await waitForCall(app, 'PUT /me/profile');
    expect(body.phone).toBe('0501234567');
  });

  it('requires a country', async () => {
    await launchProfileSetup();

    await pressButton('Continue');

    expect(await screen.findByText(/Choose a country/)).toBeOnTheScreen();
  });
});

describe('the setup menu', () => {
  it('signs out', async () => {
    const { dependencies } = await launchProfileSetup();

    await pressButton('Account');
    await pressButton(/^Sign out/);

    await waitFor(async () =>
      expect(await dependencies.secureStore.getItem('session')).toBeNull(),
    );
  });

  it('opens Delete account', async () => {
    await launchProfileSetup();

    await pressButton('Account');
    await pressButton('Delete account');

    expect(
      await screen.findByRole('heading', { name: 'Delete account' }),
    ).toBeOnTheScreen();
  });
});

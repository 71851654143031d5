import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { mockAndroidBack } from '../../../dev/testing/mockAndroidBack';
import { pressButton } from '../../../dev/testing/userActions';
import { launchWelcome } from '../../../dev/testing/onboarding';

describe('Slides', () => {
  it('leads to Welcome after three slides', async () => {
    const app = await createTestApp({ user: null });
    await app.launch();

    await pressButton('Next');
    await screen.findByText('Watch agencies compete');
    await pressButton('Next');
    await pressButton('Get started');

    expect(await screen.findByText('Create account')).toBeOnTheScreen();
  });

  it('goes back a slide on Android back', async () => {
    const pressAndroidBack = mockAndroidBack();
    const app = await createTestApp({ user: null });
    await app.launch();
    await pressButton('Next');
    await pressButton('Next');

    pressAndroidBack();

    expect(screen.getByText('Watch agencies compete')).toBeOnTheScreen();
  });

  it('is not shown again after a restart', async () => {
    const app = await launchWelcome();
    await screen.findByText('Create account');

    await app.terminate();
    await app.launch();

    expect(await screen.findByText('Create account')).toBeOnTheScreen();
  });
});

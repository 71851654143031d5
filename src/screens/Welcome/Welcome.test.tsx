import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/userActions';
import { launchWelcome } from '../../../dev/testing/onboarding';

describe('the language toggle', () => {
  it('translates the screen', async () => {
    await launchWelcome();

    await pressButton('العربية');

    expect(await screen.findByText('إنشاء حساب')).toBeOnTheScreen();
  });

  it('sets the layout direction', async () => {
    const { dependencies } = await launchWelcome();

    await pressButton('العربية');

    await waitFor(() =>
      expect(dependencies.layoutDirection.getDirection()).toBe('rtl'),
    );
  });
});

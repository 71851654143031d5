import { Linking } from 'react-native';
import { appLinks } from './appLinks';

const LINK = 'safarsouq://bookings/1';

describe('appLinks', () => {
  it('returns the URL that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LINK);

    await expect(appLinks.getInitialUrl()).resolves.toBe(LINK);
  });

  it('returns null after a launch from the icon', async () => {
    await expect(appLinks.getInitialUrl()).resolves.toBeNull();
  });

  it('reports a URL opened while the app runs', () => {
    const listener = jest.fn();
    appLinks.subscribe(listener);
    const [, emitEvent] = jest.mocked(Linking.addEventListener).mock.lastCall!;

    emitEvent({ url: LINK });

    expect(listener).toHaveBeenCalledWith(LINK);
  });
});

import * as Keychain from 'react-native-keychain';
import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
const keychain = jest.mocked(Keychain);

describe('secureStore', () => {
  it('reads the password of the service named by the key', async () => {
    keychain.getGenericPassword.mockImplementation(
      async options =>
        options?.service === 'session' &&
        ({ password: 'tokens' } as Keychain.UserCredentials),
    );

    await expect(secureStore.getItem('session')).resolves.toBe('tokens');
  });

  it('returns null for a missing key', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    await expect(secureStore.getItem('session')).resolves.toBeNull();
  });

  it('stores a value for this device only', async () => {
    await secureStore.setItem('session', 'tokens');

    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      'tokens',
      {
        service: 'session',
        accessible: 'thisDeviceOnly',
      },
    );
  });

  it('removes the service named by the key', async () => {
    await secureStore.removeItem('session');

    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: 'session',
    });
  });

  it('rejects when the keystore denies access', async () => {
    keychain.getGenericPassword.mockRejectedValue(new Error('not allowed'));

    await expect(secureStore.getItem('session')).rejects.toThrow('not allowed');
  });

  it('rejects when a write fails', async () => {
    keychain.setGenericPassword.mockRejectedValueOnce(new Error('no key'));

    await expect(secureStore.setItem('session', '')).rejects.toThrow('no key');
  });
});

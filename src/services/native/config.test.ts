import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getApiUrl, getGoogleClient } from './config';

jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.com/',
  GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
}));

afterEach(() => jest.restoreAllMocks());

describe('config', () => {
  it('removes the trailing slash of API_URL', () => {
    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it.each(['android', 'ios'] as const)(
    'selects the Google client of %s',
    platform => {
      jest.replaceProperty(Platform, 'OS', platform);

      expect(getGoogleClient().clientId).toBe(`${platform}-client`);
    },
  );

  it('names a missing setting', () => {
    jest.replaceProperty(Config as { API_URL: string }, 'API_URL', '');

    expect(getApiUrl).toThrow('API_URL is missing');
  });
});

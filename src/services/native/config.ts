import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { OidcClient } from './googleSignIn';

export function getApiUrl(): string {
  return getSetting('API_URL').replace(/\/$/, '');
}

export function getGoogleClient(): OidcClient {
  return {
    issuer: 'https://accounts.google.com',
    clientId: getSetting(
      Platform.OS === 'ios'
        ? 'GOOGLE_IOS_CLIENT_ID'
        : 'GOOGLE_ANDROID_CLIENT_ID',
    ),
  };
}

/** Reads a value of the `.env` file that the native build selected. */
function getSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is missing from the build's .env file`);
  }
  return value;
}

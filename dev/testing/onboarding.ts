import type { Session, User } from '../../src/types/api.generated';
import { createTestApp, type TestApp } from './createTestApp';
import { pressButton } from './userActions';

export const GOOGLE_CREDENTIAL = { idToken: 'id-token-1', nonce: 'nonce-1' };

/** Starts the app signed out, and skips the slides. */
export async function launchWelcome(): Promise<TestApp> {
  const app = await createTestApp({ user: null });
  await app.launch();
  await pressButton('Skip');
  return app;
}

export async function launchSignIn(): Promise<TestApp> {
  const app = await launchWelcome();
  await pressButton('Sign in');
  return app;
}

/** Returns a session for `user`, and makes `GET /me` answer with that user. */
export function createSession(app: TestApp, user: User): Session {
  app.api.setResponse('GET /me', user);
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user };
}

export interface GoogleCredential {
  idToken: string;
  /** The nonce of the authorization request; the server compares it with the token's. */
  nonce: string;
}

export interface GoogleSignIn {
  /** Runs the OpenID Connect code flow. Resolves to `null` on cancellation. */
  signIn(): Promise<GoogleCredential | null>;
}

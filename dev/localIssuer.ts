/** The OpenID Connect issuer that `server/dev` runs in place of Google. */
export const LOCAL_ISSUER_PATH = '/dev/oidc';
export const LOCAL_ISSUER_CLIENT_ID = 'safarsouq-dev';

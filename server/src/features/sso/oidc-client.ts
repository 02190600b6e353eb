import * as oidc from 'openid-client';
import type { SsoExchange } from '../../http/generated/types.gen.js';
import type { SsoAttempt } from './attempts.js';
import { isLoopbackHttpUrl } from './issuer.js';
import type { SsoProvider } from './providers.js';

// An exchange makes up to three requests, which must end within the app's 15 s timeout.
const REQUEST_TIMEOUT_SECONDS = 4;

export interface SsoIdentity {
  issuer: string;
  subject: string;
  email: string | undefined;
  /** True only if the provider says so. Many providers omit `email_verified`. */
  isEmailUnverified: boolean;
}

/** Uses client_secret_post if the provider lists it, otherwise OpenID Connect's default method. */
function createClientAuthentication(clientSecret: string | null): oidc.ClientAuth {
  if (clientSecret === null) return oidc.None();
  return (server, ...request) => {
    const supportsPost =
      server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const createMethod = supportsPost ? oidc.ClientSecretPost : oidc.ClientSecretBasic;
    return createMethod(clientSecret)(server, ...request);
  };
}

function discoverProvider({ issuer, clientId, clientSecret }: SsoProvider) {
  const issuerUrl = new URL(issuer);
  return oidc.discovery(issuerUrl, clientId, undefined, createClientAuthentication(clientSecret), {
    timeout: REQUEST_TIMEOUT_SECONDS,
    execute: isLoopbackHttpUrl(issuerUrl) ? [oidc.allowInsecureRequests] : [],
  });
}

export async function buildAuthorizationUrl(
  provider: SsoProvider,
  attempt: SsoAttempt,
  loginHint: string | undefined,
): Promise<string> {
  const url = oidc.buildAuthorizationUrl(await discoverProvider(provider), {
    scope: 'openid email',
    redirect_uri: attempt.redirectUri,
    state: attempt.state,
    nonce: attempt.nonce,
    code_challenge: attempt.codeChallenge,
    code_challenge_method: 'S256',
    ...(loginHint && { login_hint: loginHint }),
  });
  return url.href;
}

export async function fetchIdentity(
  provider: SsoProvider,
  attempt: SsoAttempt,
  { codeVerifier, ...redirectParameters }: SsoExchange,
): Promise<SsoIdentity> {
  const configuration = await discoverProvider(provider);
  const redirectUrl = new URL(attempt.redirectUri);
  redirectUrl.search = new URLSearchParams(redirectParameters).toString();
  const tokens = await oidc.authorizationCodeGrant(configuration, redirectUrl, {
    pkceCodeVerifier: codeVerifier,
    expectedState: attempt.state,
    expectedNonce: attempt.nonce,
  });
  const idToken = tokens.claims();
  if (!idToken) throw new Error('The token response has no id_token');
  // For Microsoft Entra ID, openid-client accepts the issuer of any tenant.
  if (new URL(idToken.iss).href !== new URL(provider.issuer).href) {
    throw new Error(`iss must be ${provider.issuer}, received ${idToken.iss}`);
  }

  // In the code flow, a provider may return the e-mail claims from its UserInfo endpoint only.
  const claims = idToken.email
    ? idToken
    : await oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
  return {
    issuer: idToken.iss,
    subject: idToken.sub,
    email: typeof claims.email === 'string' ? claims.email : undefined,
    // Some providers send the boolean as a string.
    isEmailUnverified: claims.email_verified === false || claims.email_verified === 'false',
  };
}

/** Distinguishes a network failure, timeout or server error from a refusal. */
export function isProviderUnavailable(error: unknown): boolean {
  // fetch rejects with a TypeError when the connection fails.
  if (error instanceof TypeError) return true;
  if (!(error instanceof oidc.ClientError)) return false;
  const isServerError = error.cause instanceof Response && error.cause.status >= 500;
  return isServerError || error.code === 'OAUTH_TIMEOUT';
}

/** Returns the provider's error code, such as `invalid_client` for a wrong client secret. */
export function getOAuthError(error: unknown): string | undefined {
  if (error instanceof oidc.WWWAuthenticateChallengeError) return error.cause[0]?.parameters.error;
  return error instanceof oidc.ResponseBodyError ? error.error : undefined;
}

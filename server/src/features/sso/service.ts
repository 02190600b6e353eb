import { calculatePKCECodeChallenge, randomNonce, randomState } from 'openid-client';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type {
  SsoAuthorization,
  SsoExchange,
  StartSsoData,
} from '../../http/generated/types.gen.js';
import { normalizeEmail } from '../accounts/users.js';
import { createSession } from '../auth/sessions.js';
import { consumeSsoAttempt, saveSsoAttempt } from './attempts.js';
import { findOrLinkUser } from './identities.js';
import {
  buildAuthorizationUrl,
  fetchIdentity,
  getOAuthError,
  isProviderUnavailable,
} from './oidc-client.js';
import { findProviderByDomain, findProviderByOrganisation } from './providers.js';

export async function startSso(
  { config, database, logger }: AppContext,
  { domain, redirectUri, codeChallenge }: StartSsoData['query'],
): Promise<SsoAuthorization> {
  if (!config.SSO_REDIRECT_URIS.includes(redirectUri)) throw new ApiError('sso_redirect_refused');
  const provider = await findProviderByDomain(database, domain);
  if (!provider) throw new ApiError('sso_domain_unknown');

  const { orgId, issuer } = provider;
  const attempt = { orgId, state: randomState(), nonce: randomNonce(), codeChallenge, redirectUri };
  const loginHint = domain.indexOf('@') > 0 ? normalizeEmail(domain) : undefined;
  const authorizationUrl = await buildAuthorizationUrl(provider, attempt, loginHint).catch(
    (error: unknown) => {
      logger.warn({ err: error, issuer }, 'Identity provider discovery failed');
      throw new ApiError('sso_provider_unavailable');
    },
  );
  await saveSsoAttempt(database, attempt);
  return { authorizationUrl, state: attempt.state };
}

/** Returns the new session's bearer token. */
export async function exchangeSsoCode(
  { database, logger }: AppContext,
  exchange: SsoExchange,
): Promise<string> {
  const attempt = await consumeSsoAttempt(database, exchange.state);
  const provider = attempt && (await findProviderByOrganisation(database, attempt.orgId));
  if (!provider) throw new ApiError('sso_failed', 'state is unknown, used or expired');
  // Also checked here, because a provider without PKCE support ignores the verifier.
  if ((await calculatePKCECodeChallenge(exchange.codeVerifier)) !== attempt.codeChallenge) {
    throw new ApiError('sso_failed', 'codeVerifier does not match codeChallenge');
  }

  const identity = await fetchIdentity(provider, attempt, exchange).catch((error: unknown) => {
    logger.warn(
      { err: error, issuer: provider.issuer, oauthError: getOAuthError(error) },
      'Code exchange failed',
    );
    throw new ApiError(isProviderUnavailable(error) ? 'sso_provider_unavailable' : 'sso_failed');
  });
  if (identity.isEmailUnverified) throw new ApiError('sso_failed', 'email_verified is false');

  const user = await findOrLinkUser(database, provider.orgId, identity);
  if (!user) throw new ApiError('sso_user_unknown');
  if (!user.subscriptionActive) throw new ApiError('subscription_inactive');
  return createSession(database, user.id, 'sso');
}

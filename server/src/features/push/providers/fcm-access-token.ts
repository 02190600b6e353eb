import { SignJWT } from 'jose';
import * as v from 'valibot';
import type { ServiceAccount } from './config.js';
import { REQUEST_TIMEOUT_MS } from './http2-client.js';
import type { IssuedToken } from './token-cache.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REFRESH_AT_LIFETIME_RATIO = 0.9;

const tokenResponseSchema = v.object({ access_token: v.string(), expires_in: v.number() });

/** Exchanges a signed assertion for an OAuth access token (RFC 7523). */
export async function fetchAccessToken(account: ServiceAccount): Promise<IssuedToken> {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30 minutes')
    .sign(account.private_key);

  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The FCM token_uri responded with HTTP ${response.status}`);

  const token = v.parse(tokenResponseSchema, await response.json());
  return {
    value: token.access_token,
    refreshAfterMs: token.expires_in * 1000 * REFRESH_AT_LIFETIME_RATIO,
  };
}

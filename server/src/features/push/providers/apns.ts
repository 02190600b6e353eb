import { SignJWT } from 'jose';
import * as v from 'valibot';
import type { PushGateway, PushResult } from '../gateway.js';
import type { ApnsConfig } from './config.js';
import { createHttp2Client, type Http2Response } from './http2-client.js';
import { buildApnsHeaders, buildApnsPayload } from './payloads.js';
import { createTokenCache, type IssuedToken } from './token-cache.js';

/** APNs refuses a token older than 60 minutes, and a new one more often than every 20. */
const TOKEN_REFRESH_MS = 40 * 60_000;
const EXPIRED_TOKEN_REASON = 'ExpiredProviderToken';
const RETRYABLE_REASONS = [EXPIRED_TOKEN_REASON, 'IdleTimeout'];

const errorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ reason: v.string(), timestamp: v.optional(v.number()) }),
);

export async function signProviderToken(config: ApnsConfig): Promise<IssuedToken> {
  const value = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.APNS_KEY_ID })
    .setIssuer(config.APNS_TEAM_ID)
    .setIssuedAt()
    .sign(config.APNS_KEY_FILE);
  return { value, refreshAfterMs: TOKEN_REFRESH_MS };
}

function classifyResponse({ status, body }: Http2Response, requestedAt: Date): PushResult {
  if (status === 200) return { status: 'sent', sentAt: new Date() };

  const parsed = v.safeParse(errorBodySchema, body);
  const { reason, timestamp } = parsed.success ? parsed.output : { reason: `HTTP ${status}` };
  if (status === 410) {
    return { status: 'unregistered', reason, unregisteredAt: new Date(timestamp ?? requestedAt) };
  }
  const isRetryable = status === 429 || status >= 500 || RETRYABLE_REASONS.includes(reason);
  return { status: isRetryable ? 'retryable' : 'rejected', reason };
}

export function createApnsGateway(config: ApnsConfig): PushGateway {
  const client = createHttp2Client(config.APNS_URL);
  const tokenCache = createTokenCache(() => signProviderToken(config));

  return {
    async send(message) {
      const requestedAt = new Date();
      const providerToken = await tokenCache.getToken();
      const response = await client.post(
        `/3/device/${encodeURIComponent(message.token)}`,
        {
          authorization: `bearer ${providerToken}`,
          ...buildApnsHeaders(message, config.APNS_TOPIC),
        },
        buildApnsPayload(message),
      );

      const result = classifyResponse(response, requestedAt);
      if (result.status === 'retryable' && result.reason === EXPIRED_TOKEN_REASON) {
        tokenCache.invalidateToken(providerToken);
      }
      return result;
    },
    close: () => client.close(),
  };
}

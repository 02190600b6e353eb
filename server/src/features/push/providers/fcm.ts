import * as v from 'valibot';
import type { PushGateway, PushResult } from '../gateway.js';
import type { FcmConfig } from './config.js';
import { fetchAccessToken } from './fcm-access-token.js';
import { createHttp2Client, type Http2Response } from './http2-client.js';
import { buildFcmPayload } from './payloads.js';
import { createTokenCache } from './token-cache.js';

const DEFAULT_QUOTA_DELAY_MS = 60_000;
const MIN_SERVER_ERROR_DELAY_MS = 10_000;

const errorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    error: v.object({ details: v.array(v.object({ errorCode: v.optional(v.string()) })) }),
  }),
);

function readErrorCode(body: string): string | undefined {
  const parsed = v.safeParse(errorBodySchema, body);
  if (!parsed.success) return undefined;
  return parsed.output.error.details.find((detail) => detail.errorCode)?.errorCode;
}

function classifyResponse({ status, headers, body }: Http2Response, requestedAt: Date): PushResult {
  if (status === 200) return { status: 'sent', sentAt: new Date() };

  const reason = readErrorCode(body) ?? `HTTP ${status}`;
  // The status alone is not enough: a 400 or 404 can be a fault in our payload or project id.
  if (reason === 'UNREGISTERED') {
    return { status: 'unregistered', reason, unregisteredAt: requestedAt };
  }

  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0;
  if (status === 429) {
    return { status: 'retryable', reason, minDelayMs: retryAfterMs || DEFAULT_QUOTA_DELAY_MS };
  }
  if (status >= 500) {
    const minDelayMs = Math.max(retryAfterMs, MIN_SERVER_ERROR_DELAY_MS);
    return { status: 'retryable', reason, minDelayMs };
  }
  return { status: status === 401 ? 'retryable' : 'rejected', reason };
}

export function createFcmGateway(config: FcmConfig): PushGateway {
  const account = config.FCM_SERVICE_ACCOUNT_FILE;
  const client = createHttp2Client(config.FCM_URL);
  const tokenCache = createTokenCache(() => fetchAccessToken(account));

  return {
    async send(message) {
      const requestedAt = new Date();
      const accessToken = await tokenCache.getToken();
      const response = await client.post(
        `/v1/projects/${account.project_id}/messages:send`,
        { authorization: `Bearer ${accessToken}` },
        buildFcmPayload(message),
      );

      if (response.status === 401) tokenCache.invalidateToken(accessToken);
      return classifyResponse(response, requestedAt);
    },
    close: () => client.close(),
  };
}

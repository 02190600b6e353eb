import { addMinutes } from 'date-fns/addMinutes';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildPushMessage, TEST_PUSH_DATA } from '../../../../test/factories/push-messages.js';
import { buildFcmError } from '../../../../test/push-mocks/fcm-mock.js';
import { startPushMocks, type PushMocks } from '../../../../test/push-mocks/push-mocks.js';
import type { PushGateway } from '../gateway.js';
import { loadPushConfig } from './config.js';
import { createProviderGateway } from './provider-gateway.js';

const message = buildPushMessage({ platform: 'android' });
let mocks: PushMocks;
let gateway: PushGateway;

beforeEach(async () => {
  mocks = await startPushMocks();
  gateway = createProviderGateway(loadPushConfig(mocks.environment));
});

afterEach(async () => {
  vi.useRealTimers();
  gateway.close();
  await mocks.stop();
});

it('sends the documented request', async () => {
  const { title, body } = message;

  const result = await gateway.send(message);

  expect(result.status).toBe('sent');
  expect(mocks.fcm.acceptedPushes[0]?.payload).toEqual({
    message: {
      token: 'abc123',
      data: { body: JSON.stringify(TEST_PUSH_DATA), tag: 'incident-id', title, message: body },
      android: {
        priority: 'HIGH',
        ttl: '86400s',
        notification: { title, body, channel_id: 'alerts-high', tag: 'incident-id' },
      },
    },
  });
});

it('fetches one access token for concurrent pushes', async () => {
  await Promise.all(Array.from({ length: 50 }, () => gateway.send(message)));

  expect(mocks.fcm.accessTokens.size).toBe(1);
});

it('fetches a new access token shortly before the first expires', async () => {
  await gateway.send(message);

  vi.setSystemTime(addMinutes(new Date(), 58));
  await gateway.send(message);

  expect(mocks.fcm.accessTokens.size).toBe(2);
});

it('recovers from a revoked access token on the next attempt', async () => {
  await gateway.send(message);
  mocks.fcm.accessTokens.clear();

  const results = [await gateway.send(message), await gateway.send(message)];

  expect(results).toMatchObject([{ status: 'retryable' }, { status: 'sent' }]);
});

it.each([
  [404, 'UNREGISTERED', { status: 'unregistered' }],
  [404, undefined, { status: 'rejected' }],
  [400, 'INVALID_ARGUMENT', { status: 'rejected' }],
  [403, 'SENDER_ID_MISMATCH', { status: 'rejected' }],
  [429, 'QUOTA_EXCEEDED', { status: 'retryable', minDelayMs: 60_000 }],
  [503, 'UNAVAILABLE', { status: 'retryable', minDelayMs: 10_000 }],
])('treats %i with errorCode %s as %j', async (httpStatus, errorCode, expectedResult) => {
  mocks.fcm.failNextRequest(buildFcmError(httpStatus, errorCode));

  expect(await gateway.send(message)).toMatchObject(expectedResult);
});

it('takes the minimum delay from Retry-After', async () => {
  mocks.fcm.failNextRequest({ ...buildFcmError(429), headers: { 'retry-after': '7' } });

  expect(await gateway.send(message)).toMatchObject({ status: 'retryable', minDelayMs: 7000 });
});

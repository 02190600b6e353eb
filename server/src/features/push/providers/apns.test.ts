import { addMinutes } from 'date-fns/addMinutes';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildPushMessage, TEST_PUSH_DATA } from '../../../../test/factories/push-messages.js';
import { buildApnsError } from '../../../../test/push-mocks/apns-mock.js';
import { startPushMocks, type PushMocks } from '../../../../test/push-mocks/push-mocks.js';
import type { PushGateway } from '../gateway.js';
import { loadPushConfig } from './config.js';
import { createProviderGateway } from './provider-gateway.js';

const message = buildPushMessage({ platform: 'ios' });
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

function countProviderTokens(): number {
  return new Set(mocks.apns.acceptedPushes.map((push) => push.headers.authorization)).size;
}

it('sends the documented request', async () => {
  vi.setSystemTime('2027-03-14T00:00:00Z');

  const result = await gateway.send(message);

  const [push] = mocks.apns.acceptedPushes;
  expect(result).toEqual({ status: 'sent', sentAt: new Date() });
  expect(push?.headers).toMatchObject({
    ':path': '/3/device/abc123',
    'apns-topic': 'com.example.farwatch',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(Date.parse('2027-03-15T00:00:00Z') / 1000),
    'apns-collapse-id': 'incident-id',
  });
  expect(push?.payload).toEqual({
    aps: {
      alert: { title: message.title, body: message.body },
      sound: 'default',
      'interruption-level': 'time-sensitive',
    },
    body: TEST_PUSH_DATA,
  });
});

it('signs one provider token for 2,000 concurrent pushes', async () => {
  await Promise.all(Array.from({ length: 2000 }, () => gateway.send(message)));

  expect(mocks.apns.acceptedPushes).toHaveLength(2000);
  expect(countProviderTokens()).toBe(1);
});

it.each([
  { minutes: 20, expectedCount: 1 },
  { minutes: 59, expectedCount: 2 },
])(
  'has signed $expectedCount provider tokens after $minutes minutes',
  async ({ minutes, expectedCount }) => {
    await gateway.send(message);

    vi.setSystemTime(addMinutes(new Date(), minutes));
    await gateway.send(message);

    expect(countProviderTokens()).toBe(expectedCount);
  },
);

it('signs a new provider token after ExpiredProviderToken', async () => {
  await gateway.send(message);
  mocks.apns.failNextRequest(buildApnsError(403, 'ExpiredProviderToken'));
  await gateway.send(message);

  await gateway.send(message);

  expect(countProviderTokens()).toBe(2);
});

it.each([
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [403, 'Forbidden', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
  [403, 'ExpiredProviderToken', 'retryable'],
  [429, 'TooManyRequests', 'retryable'],
  [503, 'ServiceUnavailable', 'retryable'],
])('treats %i %s as %s', async (httpStatus, reason, expectedStatus) => {
  mocks.apns.failNextRequest(buildApnsError(httpStatus, reason));

  expect(await gateway.send(message)).toEqual({ status: expectedStatus, reason });
});

it('reports when a token became unregistered', async () => {
  const unregisteredAt = new Date('2027-03-14T00:00:00Z');
  mocks.apns.failNextRequest(buildApnsError(410, 'Unregistered', unregisteredAt.getTime()));

  expect(await gateway.send(message)).toMatchObject({ status: 'unregistered', unregisteredAt });
});

it('fails when a stream closes with no response', async () => {
  mocks.apns.failNextRequest('close');

  await expect(gateway.send(message)).rejects.toThrow('closed with no response');
});

it('resends a stream refused by GOAWAY', async () => {
  // A GOAWAY can refuse only a stream that is not the first on its connection.
  await Promise.all(Array.from({ length: 20 }, () => gateway.send(message)));
  mocks.apns.failNextRequest('goaway');

  const result = await gateway.send(message);

  expect(result.status).toBe('sent');
  expect(mocks.apns.acceptedPushes).toHaveLength(21);
});

it('rejects an iOS push when only FCM is configured', async () => {
  const fcmOnlyGateway = createProviderGateway({ fcm: loadPushConfig(mocks.environment).fcm });

  const result = await fcmOnlyGateway.send(message);

  expect(result).toEqual({ status: 'rejected', reason: 'PlatformNotConfigured' });
});

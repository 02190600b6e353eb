import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildPushMessage, TEST_PUSH_DATA } from '../../../../test/factories/push-messages.js';
import { buildPushText } from '../text.js';
import { buildApnsPayload, buildFcmPayload } from './payloads.js';

it.each([
  [1, 'alerts-low', 'active'],
  [2, 'alerts-low', 'active'],
  [3, 'alerts-medium', 'active'],
  [4, 'alerts-high', 'time-sensitive'],
  [5, 'alerts-high', 'time-sensitive'],
])('sends level %i on channel %s and as %s', (threatLevel, channelId, interruptionLevel) => {
  const message = buildPushMessage({ data: { ...TEST_PUSH_DATA, threatLevel } });

  expect(buildFcmPayload(message).message.android.notification.channel_id).toBe(channelId);
  expect(buildApnsPayload(message).aps['interruption-level']).toBe(interruptionLevel);
});

it('sends a test push on channel alerts-medium', () => {
  const message = buildPushMessage({ data: { userId: 'user-id', isTest: true } });

  expect(buildFcmPayload(message).message.android.notification.channel_id).toBe('alerts-medium');
});

it.each([
  ['Arabic', 'ض'],
  ['emoji', '🚨'],
  ['characters that JSON escapes', '\u0001'],
])('fits the longest title, advice and token in 4,096 bytes with %s', (_name, character) => {
  const text = buildPushText({
    title: character.repeat(120),
    advice: character.repeat(2000),
    threatLevel: 2,
    locationLabel: 'Cairo, Egypt',
    status: 'published',
    closureReason: null,
  });
  const ids = { alertId: randomUUID(), incidentId: randomUUID(), userId: randomUUID() };
  const data = { ...TEST_PUSH_DATA, ...ids };
  const message = buildPushMessage({ ...text, data, token: 'a'.repeat(1024) });

  expect(Buffer.byteLength(JSON.stringify(buildApnsPayload(message)))).toBeLessThanOrEqual(4096);
  expect(Buffer.byteLength(JSON.stringify(buildFcmPayload(message)))).toBeLessThanOrEqual(4096);
});

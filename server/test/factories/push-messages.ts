import type { PushMessage } from '../../src/features/push/gateway.js';

export const TEST_PUSH_DATA = {
  alertId: 'alert-id',
  incidentId: 'incident-id',
  userId: 'user-id',
  revision: 2,
  status: 'updated',
  threatLevel: 4,
} as const;

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    token: 'abc123',
    platform: 'ios',
    title: 'High: Protest blocks roads',
    body: 'Nairobi, Kenya. Avoid the centre.',
    data: TEST_PUSH_DATA,
    ...overrides,
  };
}

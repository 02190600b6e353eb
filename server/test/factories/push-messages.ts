import type { PushMessage } from '../../src/features/push/gateway.js';

export const TEST_PUSH_DATA = {
  alertId: 'alert-id',
  incidentId: 'incident-id',
  userId: 'user-id',
  revision: 2,
  threatLevel: 4,
};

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

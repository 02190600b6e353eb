import { afterAll, expect, it } from 'vitest';
import { startPushMocks } from '../../../../test/push-mocks/push-mocks.js';
import { loadPushConfig } from './config.js';

const mocks = await startPushMocks();
const { environment } = mocks;
afterAll(() => mocks.stop());

it('requires at least one provider', () => {
  expect(() => loadPushConfig({})).toThrow('No push provider is configured');
});

it('turns off a platform with no credentials', () => {
  const config = loadPushConfig({ ...environment, FCM_SERVICE_ACCOUNT_FILE: '' });

  expect(config).toMatchObject({ apns: { APNS_URL: environment.APNS_URL }, fcm: undefined });
});

it('names the missing variable of a partly set group', () => {
  expect(() => loadPushConfig({ ...environment, APNS_TOPIC: '' })).toThrow('APNS_TOPIC is not set');
});

it('names the variable of a missing file', () => {
  const APNS_KEY_FILE = `${environment.APNS_KEY_FILE}.missing`;

  expect(() => loadPushConfig({ ...environment, APNS_KEY_FILE })).toThrow(
    'APNS_KEY_FILE must name',
  );
});

it('names the variable of a file with the wrong content', () => {
  const swapped = { ...environment, FCM_SERVICE_ACCOUNT_FILE: environment.APNS_KEY_FILE };

  expect(() => loadPushConfig(swapped)).toThrow('FCM_SERVICE_ACCOUNT_FILE must name');
});

import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import type { TestPushResult } from '../../http/generated/types.gen.js';
import { attemptPush, logFailures } from './attempts.js';
import { deleteUnregisteredDevices, listDevices } from './devices.js';

const TEST_PUSH_TEXT = { title: 'Test alert', body: 'Farwatch alerts can reach this phone.' };

/** Sends once, outside the queue, so that the caller learns the providers' answer. */
export async function sendTestPush(
  { database, logger, pushGateway }: AppContext,
  userId: string,
): Promise<TestPushResult> {
  const devices = await listDevices(database, userId);
  if (devices.length === 0) throw new ApiError('no_device');

  const content = { ...TEST_PUSH_TEXT, data: { userId, isTest: true } } as const;
  const attempts = await Promise.all(
    devices.map(({ deviceId, token, platform }) =>
      attemptPush(pushGateway, deviceId, { token, platform, ...content }),
    ),
  );
  await deleteUnregisteredDevices(database, attempts);
  logFailures(logger, attempts, { isTest: true });

  const sentCount = attempts.filter(({ result }) => result.status === 'sent').length;
  if (sentCount === 0) throw new ApiError('push_failed');
  return { deviceCount: devices.length, sentCount };
}

import type { Logger } from 'pino';
import type { PushGateway, PushMessage, PushResult } from './gateway.js';

export interface PushAttempt {
  deviceId: string;
  userId: string;
  result: PushResult;
}

/** Never rejects, so that one device's error cannot discard the results of the others. */
export async function attemptPush(
  gateway: PushGateway,
  deviceId: string,
  message: PushMessage,
): Promise<PushAttempt> {
  const result = await gateway.send(message).catch((error: unknown): PushResult => ({
    status: 'retryable',
    reason: String(error),
  }));
  return { deviceId, userId: message.data.userId, result };
}

/** Writes one line for all the attempts, so that a provider outage cannot flood the log. */
export function logFailures(logger: Logger, attempts: PushAttempt[], fields: object): void {
  const reasons = attempts.flatMap(({ result }) => (result.status === 'sent' ? [] : result.reason));
  if (reasons.length === 0) return;

  const summary = { failureCount: reasons.length, reasons: [...new Set(reasons)] };
  logger.warn({ ...fields, ...summary }, 'Push attempts failed');
}

import type { Logger } from 'pino';
import type { PushGateway } from '../src/features/push/gateway.js';

/** Logs each push instead of sending it. */
export function createLoggingPushGateway(logger: Logger): PushGateway {
  return {
    send({ platform, title, body, data }) {
      logger.info({ platform, title, body, data }, 'Push logged, not sent');
      return Promise.resolve({ status: 'sent', sentAt: new Date() });
    },
    close() {},
  };
}

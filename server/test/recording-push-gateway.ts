import type { PushGateway, PushMessage, PushResult } from '../src/features/push/gateway.js';

interface RecordedPush extends PushMessage {
  sentAt: Date;
}

/** Returns a failure for the message, or nothing to accept it. It may delay either. */
type PushInterceptor = (message: PushMessage) => PushResult | void | Promise<PushResult | void>;

interface RecordingPushGateway extends PushGateway {
  /** The accepted messages, oldest first. */
  sends: RecordedPush[];
  setInterceptor(interceptor: PushInterceptor): void;
  reset(): void;
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const sends: RecordedPush[] = [];
  let interceptPush: PushInterceptor | undefined;

  return {
    sends,
    async send(message) {
      const failure = await interceptPush?.(message);
      if (failure) return failure;

      const sentAt = new Date();
      sends.push({ ...message, sentAt });
      return { status: 'sent', sentAt };
    },
    setInterceptor(interceptor) {
      interceptPush = interceptor;
    },
    reset() {
      sends.length = 0;
      interceptPush = undefined;
    },
    close() {},
  };
}

import type { PushGateway } from '../gateway.js';
import { createApnsGateway } from './apns.js';
import type { PushConfig } from './config.js';
import { createFcmGateway } from './fcm.js';

/** Creates the production gateway, which sends through APNs or FCM by the device's platform. */
export function createProviderGateway({ apns, fcm }: PushConfig): PushGateway {
  const gateways = { ios: apns && createApnsGateway(apns), android: fcm && createFcmGateway(fcm) };

  return {
    async send(message) {
      const gateway = gateways[message.platform];
      if (!gateway) return { status: 'rejected', reason: 'PlatformNotConfigured' };
      return gateway.send(message);
    },
    close() {
      gateways.ios?.close();
      gateways.android?.close();
    },
  };
}

import type { Generated } from 'kysely';
import type { DevicePlatform } from '../../http/generated/types.gen.js';

export interface AlertTables {
  alerts: {
    id: Generated<string>;
    userId: string;
    incidentId: string;
    profileId: string | null;
    revision: number;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
    readAt: string | null;
  };
  devices: {
    id: Generated<string>;
    token: string;
    platform: DevicePlatform;
    userId: string;
    sessionId: string | null;
    registeredAt: Generated<string>;
  };
  pushDeliveries: {
    incidentId: string;
    revision: number;
    userId: string;
    deviceId: string;
    sentAt: string | null;
    failureReason: string | null;
  };
  pushTotals: {
    incidentId: string;
    revision: number;
    pushedCount: number;
    failedCount: number;
    lastSentAt: string | null;
  };
}

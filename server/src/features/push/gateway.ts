import type { DevicePlatform, IncidentStatus, PushText } from '../../http/generated/types.gen.js';

interface AlertPushData {
  alertId: string;
  incidentId: string;
  userId: string;
  revision: number;
  status: IncidentStatus;
  threatLevel: number;
}

interface TestPushData {
  userId: string;
  isTest: true;
}

export interface PushMessage extends PushText {
  token: string;
  platform: DevicePlatform;
  /** What the app reads from the notification. */
  data: AlertPushData | TestPushData;
}

export type PushResult =
  | { status: 'sent'; sentAt: Date }
  | { status: 'retryable'; reason: string; minDelayMs?: number }
  | { status: 'rejected'; reason: string }
  | { status: 'unregistered'; reason: string; unregisteredAt: Date };

export interface PushGateway {
  /** Sends one message to one device. It settles within a timeout, and a rejection is retryable. */
  send(message: PushMessage): Promise<PushResult>;
  close(): void;
}

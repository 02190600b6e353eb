import type { PushMessage } from '../gateway.js';

const TIME_TO_LIVE_SECONDS = 24 * 60 * 60;

function getSeverity({ data }: PushMessage): 'high' | 'medium' | 'low' {
  if ('isTest' in data || data.threatLevel === 3) return 'medium';
  return data.threatLevel > 3 ? 'high' : 'low';
}

/** On the phone, a push replaces an earlier one with the same id. */
function getCollapseId({ data }: PushMessage): string {
  return 'isTest' in data ? 'test' : data.incidentId;
}

export function buildApnsHeaders(message: PushMessage, topic: string) {
  return {
    'apns-topic': topic,
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(Math.floor(Date.now() / 1000) + TIME_TO_LIVE_SECONDS),
    'apns-collapse-id': getCollapseId(message),
  };
}

/** On iOS, expo-notifications reads custom data from an object named `body`. */
export function buildApnsPayload(message: PushMessage) {
  return {
    aps: {
      alert: { title: message.title, body: message.body },
      sound: 'default',
      'interruption-level': getSeverity(message) === 'high' ? 'time-sensitive' : 'active',
    },
    body: message.data,
  };
}

/**
 * On Android, expo-notifications reads custom data from a JSON string at `data.body`. A tap hands
 * the app only `data`, so the text is repeated there for an incident that is opened offline.
 */
export function buildFcmPayload(message: PushMessage) {
  const { token, title, body, data } = message;
  const tag = getCollapseId(message);
  return {
    message: {
      token,
      data: { body: JSON.stringify(data), tag, title, message: body },
      android: {
        priority: 'HIGH',
        ttl: `${TIME_TO_LIVE_SECONDS}s`,
        notification: { title, body, channel_id: `alerts-${getSeverity(message)}`, tag },
      },
    },
  };
}

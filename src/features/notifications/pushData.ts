import * as v from 'valibot';
import type { AlertEvent } from '../../api/generated/types.gen';
import { vAlertEvent } from '../../api/generated/valibot.gen';
import type { PushMessage } from '../../services/notifications';

const alertDataSchema = v.object({
  ...v.omit(vAlertEvent, ['title', 'body']).entries,
  alertId: v.pipe(v.string(), v.uuid()),
});

export function isPushForUser({ data }: PushMessage, userId: string): boolean {
  return v.is(v.object({ userId: v.literal(userId) }), data);
}

/** Returns undefined for a push that names no alert, such as a test push. */
export function parseAlertPush({
  data,
  ...text
}: PushMessage): (AlertEvent & { alertId: string }) | undefined {
  const result = v.safeParse(alertDataSchema, data);
  return result.success ? { ...result.output, ...text } : undefined;
}

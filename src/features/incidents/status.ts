import type { ClosureReason, IncidentSummary } from '../../api/generated/types.gen';
import { formatRecentTime } from '../../format/time';

export function describeClosure(closureReason: ClosureReason | null): string {
  return closureReason === 'retracted' ? 'Withdrawn' : 'Closed';
}

/** "Updated 09:34", "Closed" or "Withdrawn". The update's date shows if it differs from the incident's. */
export function describeIncidentStatus(
  incident: IncidentSummary,
  timeZone: string,
): string | undefined {
  const { status, closureReason, updatedAt, occurredAt } = incident;
  if (status === 'closed') return describeClosure(closureReason);
  if (status === 'updated')
    return `Updated ${formatRecentTime(updatedAt, timeZone, new Date(occurredAt))}`;
  return undefined;
}

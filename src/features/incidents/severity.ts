import type { IncidentSummary } from '../../api/generated/types.gen';

/** Active incidents before closed ones, then the highest level. Ties keep the server's order, newest first. */
export function sortBySeverity(incidents: IncidentSummary[]): IncidentSummary[] {
  return [...incidents].sort(
    (first, second) =>
      Number(first.status === 'closed') - Number(second.status === 'closed') ||
      second.threatLevel - first.threatLevel,
  );
}

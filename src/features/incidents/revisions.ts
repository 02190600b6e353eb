import type { IncidentRevision } from '../../api/generated/types.gen';
import { getLevelName } from '../../format/levels';
import { describeClosure } from './status';

/** The headline of a timeline entry. `previous` is undefined for the first publication. */
export function describeRevision(
  { status, closureReason, threatLevel }: IncidentRevision,
  previous: IncidentRevision | undefined,
): string {
  if (status === 'closed') return describeClosure(closureReason);
  if (!previous) return `First reported as ${getLevelName(threatLevel)}`;
  if (threatLevel === previous.threatLevel) return 'Report updated';
  const direction = threatLevel > previous.threatLevel ? 'Raised' : 'Lowered';
  return `${direction} from ${getLevelName(previous.threatLevel)} to ${getLevelName(threatLevel)}`;
}

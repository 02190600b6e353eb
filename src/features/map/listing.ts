import type { IncidentSummary } from '../../api/generated/types.gen';
import { formatCount } from '../../format/text';
import type { MapRegion } from '../../services/map';
import { isInRegion } from './regions';

function createListing(incidents: IncidentSummary[], scope: string) {
  const countText =
    incidents.length === 0 ? 'No incidents' : formatCount(incidents.length, 'incident');
  return { incidents, title: `${countText} ${scope}` };
}

/** The sheet's rows and title. `visibleRegion` is undefined in a build that has no map. */
export function selectListedIncidents(
  incidents: IncidentSummary[],
  visibleRegion?: MapRegion,
  selectedIds?: Set<string>,
) {
  if (selectedIds)
    return createListing(
      incidents.filter(({ id }) => selectedIds.has(id)),
      'at this spot',
    );
  if (!visibleRegion) return createListing(incidents, 'worldwide');
  return createListing(
    incidents.filter((incident) => isInRegion(incident, visibleRegion)),
    'in view',
  );
}

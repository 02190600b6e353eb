import { useState } from 'react';
import type { Coordinates } from '../../api/generated/types.gen';
import type { MapRegion } from '../../services/map';
import { fitRegion, getRegionAround, OVERVIEW_REGION } from './regions';

const INCIDENT_SPAN_KM = 30;
const REGIONAL_SPAN_KM = 1800;

interface CameraSubjects {
  focusedIncident: Coordinates | undefined;
  position: Coordinates | undefined;
  incidents: Coordinates[];
}

function selectFirstView({ focusedIncident, position, incidents }: CameraSubjects) {
  if (focusedIncident) {
    return { priority: 3, getRegion: () => getRegionAround(focusedIncident, INCIDENT_SPAN_KM) };
  }
  if (position)
    return { priority: 2, getRegion: () => getRegionAround(position, REGIONAL_SPAN_KM) };
  if (incidents.length > 0)
    return { priority: 1, getRegion: () => fitRegion(incidents, REGIONAL_SPAN_KM) };
  return { priority: 0, getRegion: () => OVERVIEW_REGION };
}

/** The subjects load in any order. The camera moves to each better one until the user takes over. */
export function useMapCamera(subjects: CameraSubjects) {
  const { priority, getRegion } = selectFirstView(subjects);
  const [camera, setCamera] = useState(() => ({ priority, region: getRegion() }));
  if (priority > camera.priority) setCamera({ priority, region: getRegion() });

  return {
    cameraRegion: camera.region,
    moveCamera: (region: MapRegion) => setCamera({ priority: Infinity, region }),
    cancelAutomaticMoves: () => setCamera(({ region }) => ({ priority: Infinity, region })),
  };
}

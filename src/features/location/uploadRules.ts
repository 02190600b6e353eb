import type { Coordinates, LocationUpload } from '../../api/generated/types.gen';
import { roundCoordinates } from '../../format/coordinates';

const UPLOAD_INTERVAL_MS = 15 * 60_000;
/** About 100 m: enough to match an alert, too coarse to name a building. */
const COORDINATE_DECIMAL_COUNT = 3;

export function isUploadDue(uploadedAtMs: number | undefined, nowMs: number): boolean {
  // The absolute value keeps a clock that was set back from postponing uploads.
  return uploadedAtMs === undefined || Math.abs(nowMs - uploadedAtMs) >= UPLOAD_INTERVAL_MS;
}

export function buildUpload(position: Coordinates, capturedAtMs: number): LocationUpload {
  return {
    ...roundCoordinates(position, COORDINATE_DECIMAL_COUNT),
    capturedAt: new Date(capturedAtMs).toISOString(),
  };
}

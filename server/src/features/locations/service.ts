import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type { LocationUpload, StoredLocation } from '../../http/generated/types.gen.js';
import type { LiveSession } from '../auth/sessions.js';
import { describePoint } from './geocoding.js';
import { findLastLocation, upsertSessionLocation } from './queries.js';
import { parseTimestamp } from './timestamps.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

function parseCapturedAt(value: string): string {
  const capturedAt = parseTimestamp('capturedAt', value);
  if (isAfter(capturedAt, addMinutes(new Date(), MAX_CLOCK_SKEW_MINUTES))) {
    throw new ApiError(
      'invalid_request',
      `capturedAt must be at most ${MAX_CLOCK_SKEW_MINUTES} minutes in the future, received ${value}`,
    );
  }
  return capturedAt.toISOString();
}

/** Keeps the newer of `upload` and the stored location, and describes it. */
export async function updateLocation(
  database: Database,
  session: LiveSession,
  upload: LocationUpload,
): Promise<StoredLocation> {
  const capturedAt = parseCapturedAt(upload.capturedAt);
  const location =
    (await upsertSessionLocation(database, session.id, { ...upload, capturedAt })) ??
    (await findLastLocation(database, session.userId));
  if (!location) throw new ApiError('not_found', 'A concurrent request removed the location');
  return { ...(await describePoint(database, location)), capturedAt: location.capturedAt };
}

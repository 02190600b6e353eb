import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../http/errors.js';
import type {
  IncidentContent,
  IncidentPatch,
  IncidentStatus,
  NewIncident,
} from '../../http/generated/types.gen.js';
import { parseTimestamp } from '../locations/timestamps.js';

type EditableFields = Omit<NewIncident, 'status'>;

/** Returns the fields as they are stored, so that equal content compares equal. */
export function normalizeFields(fields: EditableFields): EditableFields {
  return {
    title: fields.title.trim(),
    facts: fields.facts.trim(),
    advice: fields.advice.trim(),
    lat: fields.lat,
    lon: fields.lon,
    threatLevel: fields.threatLevel,
    countryCode: fields.countryCode,
    occurredAt: parseTimestamp('occurredAt', fields.occurredAt).toISOString(),
  };
}

export function validateRequiredText(fields: EditableFields, status: IncidentStatus): void {
  if (status === 'draft') return;
  for (const name of ['facts', 'advice'] as const) {
    if (!fields[name])
      throw new ApiError('invalid_request', `${name} may be blank only in a draft`);
  }
}

/** Returns the status that the incident has if `patch` changes it. */
function resolveStatus(currentStatus: IncidentStatus, patch: IncidentPatch): IncidentStatus {
  const { status = currentStatus, closureReason } = patch;
  const isDraft = currentStatus === 'draft';
  const allowedStatuses = isDraft ? ['draft', 'published'] : ['published', 'updated', 'closed'];
  if (!allowedStatuses.includes(status)) {
    throw new ApiError(
      'invalid_request',
      `status cannot change from ${currentStatus} to ${status}`,
    );
  }
  if (status === 'closed' && !closureReason) {
    throw new ApiError('invalid_request', 'closureReason is required when status is closed');
  }
  if (status !== 'closed' && closureReason) {
    throw new ApiError('invalid_request', 'closureReason is allowed only when status is closed');
  }
  return isDraft || status === 'closed' ? status : 'updated';
}

/** Returns the next revision of an open incident, or undefined if `patch` changes nothing. */
export function applyPatch(current: IncidentContent, patch: IncidentPatch) {
  const fields = normalizeFields({ ...current, ...patch });
  const status = resolveStatus(current.status, patch);
  const updateNote = patch.updateNote?.trim() || null;
  validateRequiredText(fields, status);
  if (updateNote && status === 'draft') {
    throw new ApiError('invalid_request', 'updateNote is not allowed when status is draft');
  }

  const isTransition = status === 'published' || status === 'closed';
  const isEdited = !isDeepStrictEqual(fields, normalizeFields(current));
  if (!isTransition && !isEdited && !updateNote) return undefined;
  return { ...fields, status, closureReason: patch.closureReason ?? null, updateNote };
}

import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { getErrorCode } from '../../api/errors';
import type { Incident } from '../../api/generated/types.gen';
import { useCreateIncidentMutation } from './endpoints';
import { buildNewIncident, type IncidentValues } from './incidentValues';

interface Creation {
  incident: Incident;
  /** The values that created the incident, which may be those of an earlier call. */
  savedValues: IncidentValues;
}

/** Returns a function that creates at most one incident, however often it is called and with whatever values. */
export function useCreateIncidentOnce(): (values: IncidentValues) => Promise<Creation> {
  const [createIncident] = useCreateIncidentMutation();
  const [idempotencyKey] = useState(() => randomUUID());
  const attempts = useRef(new Set<IncidentValues>());

  function sendAttempt(values: IncidentValues) {
    attempts.current.add(values);
    return createIncident({ newIncident: buildNewIncident(values), idempotencyKey });
  }

  // The server refuses a used key with another body, and returns the incident for the original body.
  return async function createIncidentOnce(values) {
    let lastError: unknown;
    for (const attempt of [values, ...attempts.current]) {
      const { data: incident, error } = await sendAttempt(attempt);
      if (incident) return { incident, savedValues: attempt };
      lastError = error;
      if (getErrorCode(error) !== 'idempotency_key_reused') break;
    }
    throw lastError;
  };
}

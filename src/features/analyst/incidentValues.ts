import * as v from 'valibot';
import type { Incident, IncidentPatch, NewIncident } from '../../api/generated/types.gen';
import {
  vIncidentAdvice,
  vIncidentFacts,
  vIncidentPatch,
  vIncidentTitle,
} from '../../api/generated/valibot.gen';
import { formatPoint, pointSchema } from './coordinates';

/** The second item of each generated pipe is its `maxLength` action. */
export const MAX_LENGTHS = {
  title: vIncidentTitle.pipe[1].requirement,
  facts: vIncidentFacts.pipe[1].requirement,
  advice: vIncidentAdvice.pipe[1].requirement,
  updateNote: vIncidentPatch.entries.updateNote.wrapped.pipe[1].requirement,
};

const trimmedText = v.pipe(v.string(), v.trim());

const sharedEntries = {
  title: v.pipe(trimmedText, v.nonEmpty('Enter a title')),
  threatLevel: v.pipe(v.nullable(v.number()), v.number('Choose a threat level')),
  point: pointSchema,
  countryCode: v.pipe(v.nullable(v.string()), v.string('Choose a country')),
  occurredAt: v.string(),
  updateNote: trimmedText,
};

/** `action` records which of the form's two buttons was pressed. */
export const incidentSchema = v.variant('action', [
  v.object({
    ...sharedEntries,
    action: v.literal('saveDraft'),
    facts: trimmedText,
    advice: trimmedText,
  }),
  v.object({
    ...sharedEntries,
    action: v.literal('publish'),
    facts: v.pipe(trimmedText, v.nonEmpty('Add the facts before you publish')),
    advice: v.pipe(trimmedText, v.nonEmpty('Add advice before you publish')),
  }),
]);

export type IncidentValues = v.InferInput<typeof incidentSchema>;

export type IncidentFields = Omit<NewIncident, 'status'>;

export function createBlankValues(now: Date): IncidentValues {
  return {
    action: 'publish',
    title: '',
    threatLevel: null,
    facts: '',
    advice: '',
    point: { lat: '', lon: '' },
    countryCode: null,
    occurredAt: now.toISOString(),
    updateNote: '',
  };
}

export function getIncidentValues(incident: Incident): IncidentValues {
  const { title, threatLevel, facts, advice, countryCode, occurredAt } = incident;
  const point = formatPoint(incident);
  return {
    action: 'publish',
    title,
    threatLevel,
    facts,
    advice,
    point,
    countryCode,
    occurredAt,
    updateNote: '',
  };
}

/** Throws if `values` fail `incidentSchema`. */
export function parseIncidentFields(values: IncidentValues): IncidentFields {
  const { title, threatLevel, facts, advice, point, countryCode, occurredAt } = v.parse(
    incidentSchema,
    values,
  );
  return { title, threatLevel, facts, advice, ...point, countryCode, occurredAt };
}

export function isPublished(incident: Incident | undefined): boolean {
  return incident !== undefined && incident.status !== 'draft';
}

export function buildNewIncident(values: IncidentValues): NewIncident {
  return {
    ...parseIncidentFields(values),
    status: values.action === 'publish' ? 'published' : 'draft',
  };
}

export function buildIncidentPatch(incident: Incident, values: IncidentValues): IncidentPatch {
  const { revision } = incident;
  if (!isPublished(incident)) return { ...buildNewIncident(values), revision };
  return { ...parseIncidentFields(values), updateNote: values.updateNote, revision };
}

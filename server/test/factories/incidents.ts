import { subHours } from 'date-fns/subHours';
import type { Database } from '../../src/database/connection.js';
import type { Incident, IncidentPatch, NewIncident } from '../../src/http/generated/types.gen.js';
import type { TestUser } from './accounts.js';
import { NAIROBI } from './profiles.js';

export function buildNewIncident(overrides: Partial<NewIncident> = {}): NewIncident {
  return {
    title: 'Protest blocks roads',
    facts: 'Police have closed the roads around Parliament.',
    advice: 'Avoid the centre.',
    ...NAIROBI,
    threatLevel: 4,
    countryCode: 'KE',
    occurredAt: '2026-03-14T09:00:00.000Z',
    ...overrides,
  };
}

/** Publishes an incident, by default of level 4 in Nairobi. */
export async function publishTestIncident(
  { api }: Pick<TestUser, 'api'>,
  overrides: Partial<NewIncident> = {},
): Promise<Incident> {
  const response = await api.post('/incidents').send(buildNewIncident(overrides)).expect(201);
  return response.body as Incident;
}

export function createTestDraft(
  analyst: Pick<TestUser, 'api'>,
  overrides: Partial<NewIncident> = {},
): Promise<Incident> {
  return publishTestIncident(analyst, { ...overrides, status: 'draft' });
}

export async function updateTestIncident(
  { api }: Pick<TestUser, 'api'>,
  { id, revision }: Pick<Incident, 'id' | 'revision'>,
  changes: Omit<IncidentPatch, 'revision'>,
): Promise<Incident> {
  const response = await api
    .patch(`/incidents/${id}`)
    .send({ revision, ...changes })
    .expect(200);
  return response.body as Incident;
}

export function closeTestIncident(
  analyst: Pick<TestUser, 'api'>,
  incident: Pick<Incident, 'id' | 'revision'>,
): Promise<Incident> {
  return updateTestIncident(analyst, incident, { status: 'closed', closureReason: 'resolved' });
}

export async function backdateTestIncident(
  { database }: { database: Database },
  { id }: Pick<Incident, 'id'>,
  ageHours: number,
): Promise<void> {
  const time = subHours(new Date(), ageHours).toISOString();
  await database
    .updateTable('incidents')
    .set({ createdAt: time, publishedAt: time, updatedAt: time })
    .where('id', '=', id)
    .execute();
}

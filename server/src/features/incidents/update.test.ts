import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  buildNewIncident,
  closeTestIncident,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { MOMBASA } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import type { Incident, IncidentPatch } from '../../http/generated/types.gen.js';

const server = await startTestServer();
let analyst: TestUser;
let incident: Incident;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
  incident = await publishTestIncident(analyst);
});

function sendPatch(author: TestUser, patch: IncidentPatch) {
  return author.api.patch(`/incidents/${incident.id}`).send(patch);
}

describe('an update', () => {
  it('adds a revision with its note, newest first', async () => {
    const updated = await updateTestIncident(analyst, incident, {
      threatLevel: 5,
      updateNote: 'Shots fired.',
    });

    expect(updated.revisions).toMatchObject([
      { revision: 2, status: 'updated', threatLevel: 5, updateNote: 'Shots fired.' },
      { revision: 1, status: 'published', threatLevel: 4, updateNote: null },
    ]);
  });

  it('keeps publishedAt and advances updatedAt', async () => {
    const updated = await updateTestIncident(analyst, incident, {
      title: 'Protest spreads',
      status: 'published',
    });

    expect(updated.publishedAt).toBe(incident.publishedAt);
    expect(Date.parse(updated.updatedAt)).toBeGreaterThan(Date.parse(incident.updatedAt));
  });

  it('treats a note alone as a change', async () => {
    const updated = await updateTestIncident(analyst, incident, { updateNote: 'Still blocked.' });

    expect(updated).toMatchObject({ status: 'updated', revision: 2 });
  });

  it('relabels a moved incident', async () => {
    const updated = await updateTestIncident(analyst, incident, MOMBASA);

    expect(updated).toMatchObject({ ...MOMBASA, locationLabel: 'Mombasa, Kenya' });
  });

  it('records the analyst who made it', async () => {
    const colleague = await createTestUser(server, { role: 'analyst' });

    await updateTestIncident(colleague, incident, { threatLevel: 5 });

    const revisions = await server.database
      .selectFrom('incidentRevisions')
      .select('authorId')
      .orderBy('revision')
      .execute();
    expect(revisions).toEqual([{ authorId: analyst.id }, { authorId: colleague.id }]);
  });

  it.each<[string, Partial<IncidentPatch>]>([
    ['no fields', {}],
    ['the stored values', buildNewIncident({ status: 'published' })],
    ['the same time in another zone', { occurredAt: '2026-03-14T12:00:00+03:00' }],
    ['surrounding spaces', { title: ` ${buildNewIncident().title} ` }],
    ['a blank note', { updateNote: ' ' }],
  ])('has no effect with %s', async (_description, changes) => {
    expect(await updateTestIncident(analyst, incident, changes)).toEqual(incident);
  });

  it.each<[string, Partial<IncidentPatch>]>([
    ['facts', { facts: '' }],
    ['countryCode', { countryCode: 'ZZ' }],
    ['status', { status: 'draft' }],
    ['closureReason', { status: 'closed' }],
    ['closureReason', { closureReason: 'resolved' }],
  ])('returns 400 naming %s for %j', async (fieldName, changes) => {
    const response = await sendPatch(analyst, { revision: 1, ...changes });

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(fieldName),
    });
  });

  it('returns 404 for an unknown incident', async () => {
    const response = await analyst.api
      .patch(`/incidents/${crypto.randomUUID()}`)
      .send({ revision: 1 });

    expect(response.status).toBe(404);
  });
});

describe('a conflict', () => {
  it('refuses a stale revision', async () => {
    await updateTestIncident(analyst, incident, { threatLevel: 5 });

    const response = await sendPatch(analyst, { revision: 1, threatLevel: 2 });

    expect(response.body.code).toBe('stale_revision');
  });

  it('accepts one of several concurrent edits', async () => {
    const titles = ['A', 'B', 'C', 'D'];

    const responses = await Promise.all(
      titles.map((title) => sendPatch(analyst, { revision: 1, title })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409, 409, 409]);
  });
});

describe('a retry', () => {
  const patch = { revision: 1, updateNote: 'Still blocked.' };

  it('succeeds without effect, whatever the order of its fields', async () => {
    const first = await sendPatch(analyst, patch);

    const retry = await sendPatch(analyst, { updateNote: patch.updateNote, revision: 1 });

    expect(retry.body).toEqual(first.body);
  });

  it('adds no revision when it overlaps the first request', async () => {
    const responses = await Promise.all([sendPatch(analyst, patch), sendPatch(analyst, patch)]);

    expect(responses.map(({ body }) => body.revision)).toEqual([2, 2]);
  });

  it('is stale once a later revision exists', async () => {
    await sendPatch(analyst, patch);
    await sendPatch(analyst, { revision: 2, threatLevel: 5 });

    const retry = await sendPatch(analyst, patch);

    expect(retry.body.code).toBe('stale_revision');
  });

  it('succeeds for a closure', async () => {
    const closed = await closeTestIncident(analyst, incident);

    expect(await closeTestIncident(analyst, incident)).toEqual(closed);
  });
});

describe('a closure', () => {
  it.each(['resolved', 'retracted'] as const)('records the reason %s', async (closureReason) => {
    const closure = { status: 'closed', closureReason } as const;

    const closed = await updateTestIncident(analyst, incident, closure);

    expect(closed).toMatchObject({ ...closure, revisions: [closure, { closureReason: null }] });
  });

  it('is final', async () => {
    const { revision } = await closeTestIncident(analyst, incident);

    const response = await sendPatch(analyst, { revision, status: 'updated' });

    expect(response.body.code).toBe('incident_closed');
  });
});

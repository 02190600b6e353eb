import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  createTestDraft,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
let analyst: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
});

it('saves a draft with blank facts and advice', async () => {
  const draft = await createTestDraft(analyst, { facts: '', advice: '' });

  expect(draft).toMatchObject({ status: 'draft', publishedAt: null, revisions: [] });
});

it('returns 404 when a traveller requests a draft', async () => {
  const draft = await createTestDraft(analyst);
  const traveller = await createTestUser(server);

  const response = await traveller.api.get(`/incidents/${draft.id}`);

  expect(response.status).toBe(404);
});

it('raises the revision of an edited draft without publishing it', async () => {
  const draft = await createTestDraft(analyst);

  const edited = await updateTestIncident(analyst, draft, { title: 'Protest spreads' });

  expect(edited).toMatchObject({ status: 'draft', revision: 2, publishedAt: null, revisions: [] });
});

it('publishes a draft', async () => {
  const draft = await createTestDraft(analyst);

  const incident = await updateTestIncident(analyst, draft, { status: 'published' });

  expect(incident).toMatchObject({
    status: 'published',
    createdAt: draft.createdAt,
    publishedAt: incident.updatedAt,
    revisions: [{ revision: 2, status: 'published' }],
  });
});

it.each([
  [{ status: 'published', advice: '' }, 'advice may be blank only in a draft'],
  [{ status: 'updated' }, 'status cannot change from draft to updated'],
  [{ status: 'closed', closureReason: 'resolved' }, 'status cannot change from draft to closed'],
  [{ updateNote: 'Roads reopen' }, 'updateNote is not allowed when status is draft'],
])('returns 400 when a draft is patched with %j', async (changes, expectedDetail) => {
  const { id, revision } = await createTestDraft(analyst);

  const response = await analyst.api.patch(`/incidents/${id}`).send({ revision, ...changes });

  expect(response.body).toMatchObject({ status: 400, detail: expectedDetail });
});

it('deletes a draft', async () => {
  const draft = await createTestDraft(analyst);

  await analyst.api.delete(`/incidents/${draft.id}`).expect(204);

  expect((await analyst.api.get(`/incidents/${draft.id}`)).status).toBe(404);
});

it('refuses to delete a published incident', async () => {
  const incident = await publishTestIncident(analyst);

  const response = await analyst.api.delete(`/incidents/${incident.id}`);

  expect(response.body.code).toBe('incident_published');
});

import { beforeEach, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  closeTestIncident,
  createTestDraft,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';
import type { AnalystIncidentPage, IncidentState } from '../../http/generated/types.gen.js';

const server = await startTestServer({ PROCESS_ROLE: 'api' });
let analyst: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
});

async function fetchList(
  state: IncidentState,
  cursor?: string | null,
): Promise<AnalystIncidentPage> {
  return (await analyst.api.get('/analyst/incidents').query({ state, cursor }).expect(200)).body;
}

it.each(['live', 'draft', 'closed'] as const)('lists only the %s incidents', async (state) => {
  await publishTestIncident(analyst, { title: 'live' });
  await createTestDraft(analyst, { title: 'draft' });
  await closeTestIncident(analyst, await publishTestIncident(analyst, { title: 'closed' }));

  const page = await fetchList(state);

  expect(page).toMatchObject({ items: [{ title: state }], totalCount: 1, nextCursor: null });
});

it('lists the oldest draft first, even after an edit', async () => {
  const older = await createTestDraft(analyst);
  const newer = await createTestDraft(analyst);
  await updateTestIncident(analyst, older, { threatLevel: 5 });

  const page = await fetchList('draft');

  expect(page.items).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

it('lists the most recently revised live incident first', async () => {
  const older = await publishTestIncident(analyst);
  const newer = await publishTestIncident(analyst);
  await updateTestIncident(analyst, older, { threatLevel: 5 });

  const page = await fetchList('live');

  expect(page.items).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

it('counts updates, but not the publication or the closure', async () => {
  const draft = await createTestDraft(analyst);
  const published = await updateTestIncident(analyst, draft, { status: 'published' });
  const updated = await updateTestIncident(analyst, published, { threatLevel: 5 });
  await closeTestIncident(analyst, updated);

  const page = await fetchList('closed');

  expect(page.items).toMatchObject([{ updateCount: 1 }]);
});

it("counts each incident's alerts", async () => {
  const alerted = await publishTestIncident(analyst);
  await publishTestIncident(analyst);
  await server.database
    .insertInto('alerts')
    .values({ userId: analyst.id, incidentId: alerted.id, revision: 1 })
    .execute();

  const page = await fetchList('live');

  expect(page.items).toMatchObject([{ alertedCount: 0 }, { alertedCount: 1 }]);
});

it.each([
  ['live', 'published'],
  ['draft', 'draft'],
] as const)('pages through %s incidents that have equal times', async (state, status) => {
  await Promise.all(Array.from({ length: 31 }, () => publishTestIncident(analyst, { status })));
  const time = new Date().toISOString();
  await server.database
    .updateTable('incidents')
    .set({ createdAt: time, updatedAt: time })
    .execute();

  const firstPage = await fetchList(state);
  const secondPage = await fetchList(state, firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(31);
  expect(secondPage).toMatchObject({ items: [{ status }], totalCount: 31, nextCursor: null });
});

it.each([
  ['is not a position', 'not a position'],
  ['has a time out of range', '99999999999999999 00000000-0000-0000-0000-000000000000'],
])('returns 400 when the cursor %s', async (_description, position) => {
  const cursor = Buffer.from(position).toString('base64url');

  const response = await analyst.api.get('/analyst/incidents').query({ state: 'live', cursor });

  expect(response.status).toBe(400);
});

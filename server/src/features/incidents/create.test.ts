import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, type TestUser } from '../../../test/factories/accounts.js';
import {
  buildNewIncident,
  publishTestIncident,
  updateTestIncident,
} from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer();
let analyst: TestUser;

beforeEach(async () => {
  analyst = await createTestUser(server, { role: 'analyst' });
});

function listRevisions() {
  return server.database.selectFrom('incidentRevisions').selectAll().execute();
}

describe('POST /incidents', () => {
  it('publishes by default', async () => {
    const incident = await publishTestIncident(analyst);

    expect(incident).toMatchObject({
      ...buildNewIncident(),
      status: 'published',
      revision: 1,
      locationLabel: 'Nairobi, Kenya',
      publishedAt: incident.createdAt,
    });
  });

  it('records the first revision with its author', async () => {
    const { publishedAt } = await publishTestIncident(analyst);

    expect(await listRevisions()).toMatchObject([
      { ...buildNewIncident(), revision: 1, authorId: analyst.id, publishedAt },
    ]);
  });

  it('returns 403 when a traveller posts an incident', async () => {
    const traveller = await createTestUser(server);

    const response = await traveller.api.post('/incidents').send(buildNewIncident());

    expect(response.status).toBe(403);
  });

  it.each([
    ['facts', ' \n'],
    ['advice', ''],
    ['countryCode', 'ZZ'],
    ['occurredAt', '2026-02-31T09:00:00Z'],
    ['lat', 91],
  ])('returns 400 when %s is %j', async (fieldName, value) => {
    const response = await analyst.api
      .post('/incidents')
      .send(buildNewIncident({ [fieldName]: value }));

    expect(response.body).toMatchObject({
      status: 400,
      detail: expect.stringContaining(fieldName),
    });
  });
});

describe('Idempotency-Key', () => {
  function postWithKey(author: TestUser, body: object = buildNewIncident()) {
    return author.api.post('/incidents').set('Idempotency-Key', 'key-1').send(body);
  }

  it('returns the first incident for a repeated request', async () => {
    const first = await postWithKey(analyst);

    const second = await postWithKey(analyst).expect(201);

    expect(second.body).toEqual(first.body);
  });

  it('publishes once for concurrent duplicates', async () => {
    await Promise.all(Array.from({ length: 15 }, () => postWithKey(analyst).expect(201)));

    expect(await listRevisions()).toHaveLength(1);
  });

  it('recognises a repeat after the incident was updated', async () => {
    const first = await postWithKey(analyst);
    await updateTestIncident(analyst, first.body, { title: 'Roads reopen' });

    const second = await postWithKey(analyst);

    expect(second.body).toMatchObject({ id: first.body.id, title: 'Roads reopen' });
  });

  it('refuses the key with another body', async () => {
    await postWithKey(analyst);

    const response = await postWithKey(analyst, buildNewIncident({ threatLevel: 5 }));

    expect(response.body.code).toBe('idempotency_key_reused');
  });

  it("keeps two analysts' keys apart", async () => {
    await postWithKey(analyst);

    await postWithKey(await createTestUser(server, { role: 'analyst' }));

    expect(await listRevisions()).toHaveLength(2);
  });

  it('publishes equal requests twice without a key', async () => {
    await publishTestIncident(analyst);

    await publishTestIncident(analyst);

    expect(await listRevisions()).toHaveLength(2);
  });
});

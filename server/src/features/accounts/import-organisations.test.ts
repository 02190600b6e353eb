import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server.js';
import { writeTemporaryFile } from '../../../test/temporary-file.js';
import { readJsonFile } from '../../imports/json-file.js';
import { findProviderByDomain } from '../sso/providers.js';
import { importOrganisations } from './import-organisations.js';
import { organisationListSchema } from './organisation-schema.js';

const { database } = await startTestServer();
const organisation = {
  slug: 'example',
  name: 'Example Organisation',
  subscriptionActive: true,
  entitlements: { assistance: true, tracking: false, deviceLocate: false },
};
const sso = {
  issuer: 'https://login.example.com',
  clientId: 'farwatch',
  domains: ['example.org', 'Example.com'],
};

async function importItems(...overrides: object[]) {
  const items = overrides.map((fields) => ({ ...organisation, ...fields }));
  const path = await writeTemporaryFile(JSON.stringify(items));
  const records = await readJsonFile(path, organisationListSchema);
  return database.transaction().execute((transaction) => importOrganisations(transaction, records));
}

function listOrganisations() {
  return database.selectFrom('organisations').selectAll().orderBy('slug').execute();
}

describe('importOrganisations', () => {
  it('creates an organisation', async () => {
    await importItems({});

    expect(await listOrganisations()).toMatchObject([{ ...organisation, ssoEnabled: false }]);
  });

  it('changes nothing when the same file is imported again', async () => {
    await importItems({ sso });

    const counts = await importItems({ sso });

    expect(counts).toEqual({ created: 0, updated: 0, unchanged: 1 });
  });

  it('updates only the organisation with the same slug', async () => {
    await importItems({}, { slug: 'other' });

    await importItems({ subscriptionActive: false });

    expect(await listOrganisations()).toMatchObject([
      { slug: 'example', subscriptionActive: false },
      { slug: 'other', subscriptionActive: true },
    ]);
  });

  it('stores the assistance number as it is dialled from abroad', async () => {
    await importItems({ assistancePhone: '+44 (0)20 7946-0000' });

    expect(await listOrganisations()).toMatchObject([{ assistancePhone: '+44 20 7946 0000' }]);
  });

  it('turns single sign-on on for each domain', async () => {
    await importItems({ sso });

    expect(await listOrganisations()).toMatchObject([{ ssoEnabled: true }]);
    expect(await findProviderByDomain(database, 'example.com')).toMatchObject({
      issuer: sso.issuer,
    });
  });

  it('turns single sign-on off when the settings are absent', async () => {
    await importItems({ sso });

    await importItems({});

    expect(await listOrganisations()).toMatchObject([{ ssoEnabled: false }]);
    expect(await findProviderByDomain(database, 'example.com')).toBeUndefined();
  });

  it("refuses another organisation's domain", async () => {
    await importItems({ sso });

    const result = importItems({ slug: 'other', sso });

    await expect(result).rejects.toThrow(
      'Item 1, field sso.domains: example.com belongs to "example"',
    );
  });

  it('moves a domain between two organisations of one file', async () => {
    await importItems({ sso });

    await importItems({ slug: 'other', sso: { ...sso, clientId: 'other-client' } }, {});

    expect(await findProviderByDomain(database, 'example.com')).toMatchObject({
      clientId: 'other-client',
    });
  });

  it('refuses a repeated slug', async () => {
    const result = importItems({}, {});

    await expect(result).rejects.toThrow('Item 1, field slug: "example" appears more than once');
  });

  it.each([
    ['slug: must have only lower-case', { slug: 'Example Ltd' }],
    ['assistancePhone: must be an international number', { assistancePhone: '020 7946 0000' }],
    ['locateUrl: must be a URL that starts with https://', { locateUrl: 'http://example.com' }],
    ['sso.issuer: must be an https URL', { sso: { ...sso, issuer: 'http://login.example.com' } }],
    ['entitlements.tracking: is required', { entitlements: { assistance: true } }],
    ['assistancePhon: is not a known field', { assistancePhon: '+44 20 7946 0000' }],
  ])('reports "%s" and imports nothing', async (expectedMessage, fields) => {
    const result = importItems({ slug: 'valid' }, fields);

    await expect(result).rejects.toThrow(`Item 2, field ${expectedMessage}`);
    expect(await listOrganisations()).toEqual([]);
  });
});

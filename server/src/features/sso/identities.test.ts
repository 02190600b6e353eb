import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { startIdentityProvider } from '../../../dev/identity-provider.js';
import {
  createApiClient,
  createSsoOrganisation,
  createTestUser,
} from '../../../test/factories/accounts.js';
import { startTestServer } from '../../../test/server.js';
import { REDIRECT_URI, signInWithSso } from '../../../test/sso-client.js';

const getClaims = vi.fn((email: string): Record<string, unknown> => ({ email }));
const provider = await startIdentityProvider({ redirectUris: [REDIRECT_URI], getClaims });
const server = await startTestServer();
const email = 'traveller@example.com';

afterEach(() => {
  getClaims.mockReset();
});
afterAll(() => provider.stop());

async function createSsoUser(overrides: Parameters<typeof createTestUser>[1] = {}) {
  const organisation = await createSsoOrganisation(server, provider);
  return createTestUser(server, { orgId: organisation.id, email, ...overrides });
}

describe('the user of a single sign-on', () => {
  it('is found by e-mail address, ignoring case, the first time', async () => {
    await createSsoUser();

    const response = await signInWithSso(server, 'Traveller@Example.com');

    expect(response.status).toBe(200);
  });

  it('is found by subject after the address changes at the provider', async () => {
    const user = await createSsoUser();
    const colleague = await createTestUser(server, { orgId: user.orgId });
    await signInWithSso(server, email);
    getClaims.mockReturnValue({ email: colleague.email });

    const { body } = await signInWithSso(server, email);

    const account = await createApiClient(server, body.token).get('/me');
    expect(account.body.user.id).toBe(user.id);
  });

  it('is linked again after the organisation changes its issuer', async () => {
    await createSsoUser({ ssoIssuer: 'https://login.example.org', ssoSubject: 'old-subject' });

    const response = await signInWithSso(server, email);

    expect(response.status).toBe(200);
  });

  it.each([
    ['is not provisioned', { email: 'other@example.com' }],
    ['is deactivated', { active: false }],
    ['is linked to another subject', { ssoIssuer: provider.issuer, ssoSubject: 'other-subject' }],
  ])('gets sso_user_unknown if the address %s', async (_case, overrides) => {
    await createSsoUser(overrides);

    const { body } = await signInWithSso(server, email);

    expect(body.code).toBe('sso_user_unknown');
  });

  it('gets sso_user_unknown if the address belongs to another organisation', async () => {
    await createSsoOrganisation(server, provider);
    await createTestUser(server, { email });

    const { body } = await signInWithSso(server, email);

    expect(body.code).toBe('sso_user_unknown');
  });

  it('gets subscription_inactive if the subscription has ended', async () => {
    const { id: orgId } = await createSsoOrganisation(server, provider, {
      subscriptionActive: false,
    });
    await createTestUser(server, { orgId, email });

    const { body } = await signInWithSso(server, email);

    expect(body.code).toBe('subscription_inactive');
  });

  it.each([
    [200, true],
    [200, undefined],
    [401, false],
    [401, 'false'],
  ])('gets %i if email_verified is %j', async (expectedStatus, emailVerified) => {
    await createSsoUser();
    getClaims.mockReturnValue({ email, email_verified: emailVerified });

    const response = await signInWithSso(server, email);

    expect(response.status).toBe(expectedStatus);
  });
});

import { FAKE_PKCE_PAIR } from '../../../test/fakes/ssoBrowser';
import { createTestStore } from '../../../test/store';
import { signInWithSso } from './signIn';

async function createSsoStore(redirectParams: Record<string, string>) {
  const { api, services, store } = await createTestStore();
  api.overrideRoute('POST /auth/sso/exchange', (_request, response) => {
    response.json({ token: 'sso-token' });
  });
  services.ssoBrowser.openProvider.mockImplementation(async ({ state }) => ({
    state,
    ...redirectParams,
  }));
  return { api, signIn: () => store.dispatch(signInWithSso('example.org')) };
}

it("exchanges the redirect's code and issuer with the PKCE verifier", async () => {
  const redirectParams = { code: 'code-1', iss: 'https://login.example.org' };
  const { api, signIn } = await createSsoStore(redirectParams);

  await signIn();

  expect(api.listRequests('POST /auth/sso/exchange')).toMatchObject([
    { body: { ...redirectParams, codeVerifier: FAKE_PKCE_PAIR.codeVerifier } },
  ]);
});

it('refuses a redirect with the wrong state before any exchange', async () => {
  const { api, signIn } = await createSsoStore({ code: 'code-1', state: 'another-state' });

  await expect(signIn()).rejects.toMatchObject({ code: 'sso_failed' });

  expect(api.listRequests('POST /auth/sso/exchange')).toEqual([]);
});

it.each([
  ['access_denied', 'sso_denied'],
  ['server_error', 'sso_failed'],
])("reports the provider's %s as %s", async (error, expectedCode) => {
  const { signIn } = await createSsoStore({ error });

  await expect(signIn()).rejects.toMatchObject({ code: expectedCode });
});

import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startIdentityProvider } from './identity-provider.js';

describe('startIdentityProvider', () => {
  it('sends the browser to signInHostname while the issuer stays on loopback', async () => {
    const provider = await startIdentityProvider({
      redirectUris: ['farwatch://sso'],
      signInHostname: '192.0.2.10',
    });
    onTestFinished(provider.stop);

    const { body } = await supertest(provider.issuer).get('/.well-known/openid-configuration');

    expect(new URL(body.authorization_endpoint).hostname).toBe('192.0.2.10');
    expect(new URL(body.issuer).hostname).toBe('127.0.0.1');
  });
});

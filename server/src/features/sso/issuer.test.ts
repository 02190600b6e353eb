import { describe, expect, it } from 'vitest';
import { isValidIssuer } from './issuer.js';

describe('isValidIssuer', () => {
  it.each([
    'https://login.example.org/tenant/v2.0',
    'http://localhost:4001',
    'http://127.0.0.1:4001',
    'http://[::1]:4001',
  ])('accepts %s', (issuer) => {
    expect(isValidIssuer(issuer)).toBe(true);
  });

  it.each([
    'login.example.org',
    'http://login.example.org',
    'http://localhost.example.org',
    'https://login.example.org/.well-known/openid-configuration',
  ])('refuses %s', (issuer) => {
    expect(isValidIssuer(issuer)).toBe(false);
  });
});

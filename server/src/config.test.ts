import { expect, it } from 'vitest';
import { loadConfig } from './config.js';

const environment = {
  DATABASE_URL: 'postgres://localhost/farwatch',
  PUBLIC_URL: 'https://farwatch.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'no-reply@farwatch.example',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(loadConfig(environment)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY_HOP_COUNT: 0 });
});

it('names a variable that is empty', () => {
  expect(() => loadConfig({ ...environment, PUBLIC_URL: '' })).toThrow('PUBLIC_URL is not set');
});

it('names a variable that is invalid', () => {
  expect(() => loadConfig({ ...environment, PORT: '70000' })).toThrow(
    'PORT must be an integer from 0 to 65535',
  );
});

it('keeps an invalid value out of the message', () => {
  const DATABASE_URL = 'mysql://user:secret@localhost/farwatch';

  expect(() => loadConfig({ ...environment, DATABASE_URL })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});

import * as v from 'valibot';
import { passwordResetSchema, ssoSchema } from './schemas';

it.each([
  [' Traveller@Example.com ', true],
  ["o'traveller@example.com", true],
  ['traveller', false],
  ['demo traveller@example.com', false],
  ['', false],
])('validates the e-mail address %p as %p', (email, expected) => {
  expect(v.is(passwordResetSchema, { email })).toBe(expected);
});

it.each([
  ['example.org', true],
  ['sso@example.org', true],
  ['example', false],
  ['demo.traveller@example', false],
  ['', false],
])('validates the single sign-on domain %p as %p', (domain, expected) => {
  expect(v.is(ssoSchema, { domain })).toBe(expected);
});

import { holdRequests } from './faults.js';
import { expect, test } from './fixtures.js';

test('sign-in form', async ({ page, phone, captureScreen }) => {
  await phone.launch();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await captureScreen('sign-in');

  await phone.getButton('Sign in').click();
  await captureScreen('sign-in-form-errors');

  const releaseRequests = await holdRequests(page, /^\/auth\/login$/);
  await phone.signIn('traveller@example.com', 'a wrong password');
  await captureScreen('sign-in-busy');

  releaseRequests();
  await expect(phone.getText('Incorrect e-mail or password')).toBeVisible();
  await captureScreen('sign-in-refused');
});

test('sign-in after a session ended', async ({ phone, captureScreen }) => {
  await phone.launch({ token: 'expired-token' });
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await captureScreen('sign-in-session-ended');
});

test('single sign-on', async ({ phone, captureScreen }) => {
  await phone.launch();
  await phone.getButton('Single sign-on').click();
  await captureScreen('sso');

  await phone.getField('Work e-mail or domain').fill('example.net');
  await phone.getButton('Continue').click();
  await expect(phone.getText("isn't set up for this domain")).toBeVisible();
  await captureScreen('sso-unknown-domain');
});

test('forgot password', async ({ phone, captureScreen }) => {
  await phone.launch();
  await phone.getField('E-mail address').fill('traveller@example.com');
  await phone.getButton('Forgot password').click();
  await captureScreen('forgot-password');

  await phone.getButton('Send reset link').click();
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await captureScreen('forgot-password-sent');
});

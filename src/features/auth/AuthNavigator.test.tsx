import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../dev/fake-api/builders';
import { createTestApp, fillField, launchApp, pressButton, signIn } from '../../../test/app';

const INACTIVE_MESSAGE = "Your organisation's subscription is inactive";

describe('password sign-in', () => {
  it('opens Home', async () => {
    await launchApp({ isSignedIn: false });

    await signIn();

    expect(await screen.findByRole('heading', { name: /Demo Traveller/ })).toBeOnTheScreen();
  });

  it('ignores spaces around the e-mail address', async () => {
    await launchApp({ isSignedIn: false });

    await signIn({ email: ' traveller@example.com ' });

    expect(await screen.findByRole('heading', { name: /Demo Traveller/ })).toBeOnTheScreen();
  });

  it('shows an error beside each empty field', async () => {
    await launchApp({ isSignedIn: false });

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your work e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('keeps the typed values after a wrong password', async () => {
    await launchApp({ isSignedIn: false });

    await signIn({ password: 'a wrong password' });

    await screen.findByText('Incorrect e-mail or password');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('a wrong password');
  });

  it('reports an inactive subscription', async () => {
    await launchApp({ isSignedIn: false, isSubscribed: false });

    await signIn();

    expect(await screen.findByText(INACTIVE_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the password on request', async () => {
    await launchApp({ isSignedIn: false });

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('says why the last session ended', async () => {
    const app = await createTestApp();
    app.api.state.userByToken.clear();

    await app.launch();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });
});

describe('single sign-on', () => {
  const launchSignedOut = () =>
    launchApp({ isSignedIn: false, account: buildAccount({ user: { email: 'sso@example.org' } }) });

  async function submitDomain(domain = 'example.org') {
    await pressButton('Single sign-on');
    await fillField('Work e-mail or domain', domain);
    await pressButton('Continue');
  }

  it('accepts a whole e-mail address and opens Home', async () => {
    await launchSignedOut();

    await submitDomain('sso@example.org');

    expect(await screen.findByRole('heading', { name: /Demo Traveller/ })).toBeOnTheScreen();
  });

  it('reports an unknown domain', async () => {
    await launchSignedOut();

    await submitDomain('example.net');

    expect(await screen.findByText(/isn't set up for this domain/)).toBeOnTheScreen();
  });

  it('is ready for another attempt after the browser is dismissed', async () => {
    const { services } = await launchSignedOut();
    services.ssoBrowser.openProvider.mockResolvedValue(null);

    await submitDomain();

    await screen.findByText(/Sign-in was cancelled/);
    expect(await screen.findByRole('button', { name: 'Continue', busy: false })).toBeEnabled();
  });

  it.each([
    ['sso_user_unknown', /You don't have a Farwatch account yet/],
    ['subscription_inactive', INACTIVE_MESSAGE],
  ])('explains %s', async (code, expectedMessage) => {
    const { api } = await launchSignedOut();
    api.failRoute('POST /auth/sso/exchange', 403, code);

    await submitDomain();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('forgot password', () => {
  async function requestResetLink() {
    await fillField('E-mail address', 'traveller@example.com');
    await pressButton('Forgot password');
    await pressButton('Send reset link');
  }

  it('requests a link for the address typed on Sign-in', async () => {
    const { api } = await launchApp({ isSignedIn: false });

    await requestResetLink();

    await screen.findByRole('heading', { name: 'Check your e-mail' });
    expect(api.listRequests('POST /auth/forgot')).toMatchObject([
      { body: { email: 'traveller@example.com' } },
    ]);
  });

  it('ignores the return key while the request runs', async () => {
    const { api } = await launchApp({ isSignedIn: false });
    const releaseRequests = api.holdRoute('POST /auth/forgot');
    await requestResetLink();
    await screen.findByRole('button', { name: 'Send reset link', busy: true });

    await fireEventAsync(screen.getByLabelText('E-mail address'), 'submitEditing');
    releaseRequests();

    await screen.findByRole('heading', { name: 'Check your e-mail' });
    expect(api.listRequests('POST /auth/forgot')).toHaveLength(1);
  });

  it('reports a refused request', async () => {
    const { api } = await launchApp({ isSignedIn: false });
    api.failRoute('POST /auth/forgot', 429, 'rate_limited');

    await requestResetLink();

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });
});

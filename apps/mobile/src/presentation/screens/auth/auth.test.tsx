import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { expectRequestBodies } from '../../../../test/request-assertions';
import { buildAccount } from '../../../../test/response-factories';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../../test/stub-server';

const SESSION = { token: 'new-token', user: buildAccount() };
const SIGN_IN_ROUTE = { name: 'SignIn', params: { reason: 'offer' } };
const CODE_ROUTE = { name: 'SmsCode', params: { phone: '+213551234567' } };
const CODE_DELIVERY = { expiresInSec: 600, resendAfterSec: 60 };

const server = setUpStubServer();

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

function advancePhoneClock(seconds) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + seconds * 1000);
}

function expectStoredSession(services, expectedSession) {
  return waitFor(() => expect(readStoredSlice(services, 'session')).toMatchObject(expectedSession));
}

async function requestSmsCode(phone) {
  renderApp(server, { route: SIGN_IN_ROUTE });
  await enterText('Mobile number', phone);
  await pressControl('Send code');
}

describe('phone number', () => {
  it("is sent normalised, with the phone's language", async () => {
    await requestSmsCode('٠٥٥١ ٢٣ ٤٥ ٦٧');

    await expectRequestBodies(server, 'POST /auth/sms/request', [{ phone: '+213551234567', language: 'en' }]);
  });

  it('is refused with the cause when it is a landline', async () => {
    await requestSmsCode('021 23 45 67');

    expect(await screen.findByText(/This is a landline/)).toBeOnTheScreen();
  });

  it('can be sent again when the countdown of a 429 ends', async () => {
    server.stubRoute(
      'POST /auth/sms/request',
      new StubError(429, 'rate_limited', { headers: { 'retry-after': '179' } }),
    );
    await requestSmsCode('0551234567');
    await screen.findByRole('button', { name: /^Try again in 2:\d\d$/, disabled: true });

    advancePhoneClock(179);

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeEnabled();
  });
});

describe('SMS code', () => {
  it.each([
    ['Western digits', '48291', '482913'],
    ['Arabic-Indic digits', '', '٤٨٢٩١٣'],
    ['a pasted message', '', 'Your Tebdila code is 482913. Never share it.'],
    ['a paste after typed digits', '48', '48482913'],
  ])('is submitted without a press from %s', async (_description, typedText, finalText) => {
    renderApp(server, { route: CODE_ROUTE });
    await enterText('Six-digit code', typedText);

    await enterText('Six-digit code', finalText);

    await expectRequestBodies(server, 'POST /auth/sms/verify', [{ phone: '+213551234567', code: '482913' }]);
  });

  it.each([
    ['is cleared when incorrect', new StubError(400, 'code_incorrect'), /That code is not right/, ''],
    ['is cleared when expired', new StubError(400, 'code_expired'), /That code has expired/, ''],
    ['is kept when no response arrives', NO_RESPONSE, /Check your connection/, '482913'],
  ])('%s', async (_description, response, expectedMessage, expectedValue) => {
    server.stubRoute('POST /auth/sms/verify', response);
    renderApp(server, { route: CODE_ROUTE });

    await enterText('Six-digit code', '482913');

    await screen.findByText(expectedMessage);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(expectedValue);
  });

  it('can be requested again after one minute', async () => {
    server.stubRoute('POST /auth/sms/request', CODE_DELIVERY);
    renderApp(server, { route: CODE_ROUTE });
    await screen.findByText(/You can ask for a new code in/);
    advancePhoneClock(60);

    await pressControl('Send a new code');

    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  });
});

describe('e-mail', () => {
  async function openEmailForm() {
    const services = renderApp(server, { route: SIGN_IN_ROUTE });
    await pressControl('E-mail', 'tab');
    await enterText('E-mail address', 'Sara@example.com');
    return services;
  }

  it('stores the session of a sign-in', async () => {
    server.stubRoute('POST /auth/login', SESSION);
    const services = await openEmailForm();
    await enterText('Password', 'a long password');

    await pressControl('Sign in');

    await expectStoredSession(services, { token: 'new-token' });
  });

  it("registers with the typed address and the phone's wilaya", async () => {
    await openEmailForm();
    await pressControl('Create an account');
    await enterText('Your name', 'Sara');
    await enterText('Password', 'a long password');

    await pressControl('Create my account');

    await expectRequestBodies(server, 'POST /auth/register', [
      {
        displayName: 'Sara',
        wilaya: 16,
        language: 'en',
        email: 'sara@example.com',
        password: 'a long password',
      },
    ]);
  });

  it('signs in after a password reset', async () => {
    server.stubRoute('POST /auth/password/request', CODE_DELIVERY);
    server.stubRoute('POST /auth/password/reset', SESSION);
    const services = await openEmailForm();
    await pressControl('Forgot password?');
    await pressControl('Send code');
    await enterText('Six-digit code', '482913');
    await enterText('New password', 'a long password');

    await pressControl('Save and sign in');

    await expectStoredSession(services, { token: 'new-token' });
  });

  it('stores a confirmation', async () => {
    const account = buildAccount({ email: 'sara@example.com' });
    server.stubRoute('POST /auth/email/request', CODE_DELIVERY);
    server.stubRoute('POST /auth/email/verify', { ...account, isEmailConfirmed: true });
    const services = renderApp(server, { account, route: { name: 'ConfirmEmail' } });
    await pressControl('Send code');

    await enterText('Six-digit code', '482913');

    await expectStoredSession(services, { account: { isEmailConfirmed: true } });
  });
});

describe('a 401', () => {
  beforeEach(() => server.stubRoute('GET /me', new StubError(401, 'unauthorized')));

  it("shows sign-in in place of a member's screen", async () => {
    renderApp(server, { account: buildAccount(), route: { name: 'Notifications' } });

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  });

  it('clears the stored session', async () => {
    const services = renderApp(server, { account: buildAccount() });

    await expectStoredSession(services, { token: null, account: null });
  });
});

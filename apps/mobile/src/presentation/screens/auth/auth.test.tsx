import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { expectRequestBodies, waitForRequest } from '../../../../test/request-assertions';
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

/** Holds the response to `route` until the returned function is called with its body. */
function deferResponse(route) {
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  server.stubRoute(route, () => response);
  return sendResponse;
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

  it.each([
    ['a 429', new StubError(429, 'rate_limited')],
    ['a lost response', NO_RESPONSE],
  ])('still leads to the code screen after %s', async (_description, response) => {
    server.stubRoute('POST /auth/sms/request', response);
    await requestSmsCode('0551234567');

    await pressControl('I already have a code');

    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  it('is kept when the user returns from the code screen to change it', async () => {
    server.stubRoute('POST /auth/sms/request', CODE_DELIVERY);
    await requestSmsCode('0551234567');

    await pressControl('Change');

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('0551234567');
  });

  it('does not open the code screen over a screen that was opened during the request', async () => {
    const sendResponse = deferResponse('POST /auth/sms/request');
    await requestSmsCode('0551234567');
    const sendButton = await screen.findByRole('button', { name: 'Send code', busy: true });
    await pressControl('Terms of use');

    sendResponse(CODE_DELIVERY);

    await waitFor(() => expect(sendButton).not.toBeBusy());
    expect(screen.queryByLabelText('Six-digit code')).not.toBeOnTheScreen();
  });
});

describe('SMS code', () => {
  it.each([
    ['Western digits', '48291', '482913'],
    ['Arabic-Indic digits', '', '٤٨٢٩١٣'],
    ['a pasted message', '', 'Your Tebdila code is 482913. Never share it.'],
    ['a pasted e-mail with another number', '', 'Your code is 482913. The code works for 10 minutes.'],
    ['a pasted code with a space', '', '482 913'],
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

  it('leaves the caret enabled, which the Paste menu needs', async () => {
    renderApp(server, { route: CODE_ROUTE });

    expect(await screen.findByLabelText('Six-digit code')).not.toHaveProp('caretHidden', true);
  });

  it('signs in the account of a known number', async () => {
    server.stubRoute('POST /auth/sms/verify', SESSION);
    const services = renderApp(server, { route: CODE_ROUTE });

    await enterText('Six-digit code', '482913');

    await expectStoredSession(services, { token: 'new-token' });
  });

  it('registers a new number with the chosen wilaya', async () => {
    server.stubRoute('POST /auth/sms/verify', { registrationToken: 'registration-token' });
    renderApp(server, { route: CODE_ROUTE });
    await enterText('Six-digit code', '482913');
    await enterText('Your name', 'Sara');
    await pressControl('Wilaya · Algiers');
    await enterText('Name or number', '31');
    await pressControl('31 Oran', 'radio');

    await pressControl('Create my account');

    await expectRequestBodies(server, 'POST /auth/sms/register', [
      { displayName: 'Sara', wilaya: 31, language: 'en', registrationToken: 'registration-token' },
    ]);
  });

  it('does not replace the screen that the user returned to during the request', async () => {
    server.stubRoute('POST /auth/sms/request', CODE_DELIVERY);
    const sendResponse = deferResponse('POST /auth/sms/verify');
    await requestSmsCode('0551234567');
    await enterText('Six-digit code', '482913');
    await waitForRequest(server, 'POST /auth/sms/verify');
    await pressControl('Change');

    sendResponse({ registrationToken: 'registration-token' });

    // A later request completes after the deferred response has arrived.
    await pressControl('Send code');
    await pressControl('Change');
    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });

  it('can be requested again when the registration has expired', async () => {
    server.stubRoute('POST /auth/sms/request', CODE_DELIVERY);
    server.stubRoute('POST /auth/sms/verify', { registrationToken: 'registration-token' });
    server.stubRoute('POST /auth/sms/register', new StubError(400, 'registration_expired'));
    await requestSmsCode('0551234567');
    await enterText('Six-digit code', '482913');
    await enterText('Your name', 'Sara');
    await pressControl('Create my account');

    await pressControl('Ask for a new code');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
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

  it('names a wrong password', async () => {
    server.stubRoute('POST /auth/login', new StubError(400, 'credentials_incorrect'));
    await openEmailForm();
    await enterText('Password', 'a wrong password');

    await pressControl('Sign in');

    expect(await screen.findByText('The e-mail or the password is not right.')).toBeOnTheScreen();
  });

  it('sends the confirmation code to a corrected address', async () => {
    renderApp(server, {
      account: buildAccount({ email: 'sraa@example.com' }),
      route: { name: 'ConfirmEmail' },
    });
    await enterText('E-mail address', 'sara@example.com');

    await pressControl('Send code');

    await expectRequestBodies(server, 'POST /auth/email/request', [{ email: 'sara@example.com' }]);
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

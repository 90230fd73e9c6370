import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../../test/chat-stub';
import { enterText, pressControl, renderApp } from '../../../../test/render-app';
import { expectRequestBodies } from '../../../../test/request-assertions';
import { buildAccount, buildListing, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const VERIFICATION = {
  id: '5',
  user: buildPublicUser(),
  frontUrl: '/identity-images/front.jpg',
  backUrl: '/identity-images/back.jpg',
  selfieUrl: '/identity-images/selfie.jpg',
  status: 'pending',
  createdAt: '2027-01-04T09:00:00.000Z',
};

const REPORT = {
  id: '7',
  targetType: 'listing',
  reason: 'scam',
  details: null,
  action: null,
  createdAt: VERIFICATION.createdAt,
  reporter: buildPublicUser({ id: '3', displayName: 'Karim' }),
  reportedUser: buildPublicUser(),
  listing: buildListing(),
  messages: [],
};

const server = setUpStubServer();

function openQueues() {
  server.stubRoute('GET /verifications', buildPage([VERIFICATION]));
  return renderApp(server, { account: buildAccount({ role: 'reviewer' }), route: { name: 'Reviewer' } });
}

describe('a verification', () => {
  it('is rejected with the code of a preset reason', async () => {
    openQueues();
    await pressControl('Reject');
    await pressControl('Different name', 'radio');

    await pressControl('Send rejection');

    await expectRequestBodies(server, 'POST /verifications/5/reject', [{ reason: 'name_mismatch' }]);
  });

  it("is rejected in the reviewer's own words", async () => {
    openQueues();
    await pressControl('Reject');
    await pressControl('Something else', 'radio');
    await enterText('Details', 'Too dark');

    await pressControl('Send rejection');

    await expectRequestBodies(server, 'POST /verifications/5/reject', [{ reason: 'Too dark' }]);
  });

  it('leaves the queue when another reviewer decided first', async () => {
    server.stubRoute('POST /verifications/5/approve', () => {
      server.stubRoute('GET /verifications', buildPage());
      return new StubError(409, 'already_decided');
    });
    openQueues();
    await pressControl('Approve');
    await pressControl('Give the badge');
    await screen.findByText('This has already been decided.');

    await pressControl('Cancel');

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it('loads a failed image again on a press', async () => {
    openQueues();
    await screen.findByLabelText('Load again: Selfie');
    server.stubRoute('GET /identity-images/selfie.jpg', {});

    await pressControl('Load again: Selfie');

    expect(await screen.findByRole('button', { name: 'Enlarge: Selfie', disabled: false })).toBeOnTheScreen();
  });
});

describe('a report', () => {
  async function openReport(overrides = {}) {
    server.stubRoute('GET /reports', buildPage([{ ...REPORT, ...overrides }]));
    const services = openQueues();
    await pressControl('Reports', 'tab');
    return services;
  }

  it.each([
    ['dismiss', 'Dismiss', 'Dismiss report'],
    ['remove', 'Remove', 'Remove content'],
    ['suspend', 'Suspend', 'Suspend member'],
  ])('is resolved with the action "%s"', async (action, buttonName, confirmationName) => {
    await openReport();
    await pressControl(buttonName);

    await pressControl(confirmationName);

    await expectRequestBodies(server, 'POST /reports/7/resolve', [{ action }]);
  });

  it('lets the reviewer lift its suspension', async () => {
    server.stubRoute('DELETE /users/2/suspension', {});
    await openReport({ action: 'suspend', isReportedUserSuspended: true });
    await pressControl('Lift suspension');

    await pressControl('Restore account');

    expect(await screen.findByText('Decision saved.')).toBeOnTheScreen();
  });

  it('stops its voice message when a decision opens', async () => {
    const message = buildMessage(1, { type: 'voice', body: null, mediaUrl: 'voice.m4a', durationSec: 10 });
    const { audioPlayer } = await openReport({ targetType: 'message', messages: [message] });
    await pressControl('Play the voice message');

    await pressControl('Remove');

    expect(audioPlayer.stopPlayback).toHaveBeenCalledTimes(1);
  });
});

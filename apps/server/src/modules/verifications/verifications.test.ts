import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createListing } from '../../../test/listing-factory';
import { listStoredFileNames, uploadIdentityImage, uploadPhoto } from '../../../test/media-factory';
import { createReviewer, createVerification, createVerificationBody } from '../../../test/moderation-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

async function createPendingVerification() {
  const [member, reviewer] = await Promise.all([createUser(server), createReviewer(server)]);
  const verification = await createVerification(member);
  return { member, reviewer, verification, path: `/verifications/${verification.id}` };
}

describe('POST /verifications', () => {
  it('sets the account to pending', async () => {
    const { member } = await createPendingVerification();

    expect((await member.get('/me')).body.verified).toBe('pending');
  });

  it('shows no badge while pending', async () => {
    const { member } = await createPendingVerification();

    expect((await server.visitor.get(`/users/${member.id}`)).body.verified).toBe('none');
  });

  it('accepts one of two concurrent submissions', async () => {
    const member = await createUser(server);
    const body = await createVerificationBody(member);

    const responses = await Promise.all([
      member.post('/verifications', body),
      member.post('/verifications', body),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('refuses a verified member', async () => {
    const member = await createUser(server, { verified: 'approved' });

    const response = await member.post('/verifications', await createVerificationBody(member));

    expect(response.body.error.code).toBe('already_verified');
  });

  it.each([
    ["another member's ID image", async () => uploadIdentityImage(await createUser(server))],
    ['a public photo', member => uploadPhoto(member)],
  ])('refuses %s', async (_label, uploadImage) => {
    const member = await createUser(server);
    const body = { ...(await createVerificationBody(member)), selfieUrl: await uploadImage(member) };

    const response = await member.post('/verifications', body);

    expect(response.body.error.code).toBe('media_not_owned');
  });

  it('accepts a new submission after a rejection', async () => {
    const { member, reviewer, path } = await createPendingVerification();
    await reviewer.post(`${path}/reject`, { reason: 'unreadable' });

    const response = await member.post('/verifications', await createVerificationBody(member));

    expect(response.status).toBe(201);
  });
});

describe('GET /verifications', () => {
  it('lists pending submissions oldest first', async () => {
    const { reviewer, verification } = await createPendingVerification();
    await server.advanceClock({ minutes: 1 });
    const laterVerification = await createVerification(await createUser(server));

    const response = await reviewer.get('/verifications?status=pending');

    expect(getItemIds(response)).toEqual([verification.id, laterVerification.id]);
  });

  it("omits the reviewer's own submission", async () => {
    const reviewer = await createReviewer(server);
    await createVerification(reviewer);

    expect(getItemIds(await reviewer.get('/verifications'))).toEqual([]);
  });
});

describe('a decision', () => {
  it('gives the badge on approval', async () => {
    const { member, reviewer, path } = await createPendingVerification();

    await reviewer.post(`${path}/approve`);

    expect((await server.visitor.get(`/users/${member.id}`)).body.verified).toBe('approved');
  });

  it('puts the badge on feed items on approval', async () => {
    const { member, reviewer, path } = await createPendingVerification();
    await createListing(member);

    await reviewer.post(`${path}/approve`);

    const { body } = await server.visitor.get('/listings?lat=36.75&lng=3.06');
    expect(body.items).toMatchObject([{ seller: { verified: 'approved' } }]);
  });

  it.each([
    ['approve', 'verification_approved'],
    ['reject', 'verification_rejected'],
  ])('notifies the member on %s', async (action, expectedType) => {
    const { member, reviewer, path } = await createPendingVerification();

    await reviewer.post(`${path}/${action}`, { reason: 'unreadable' });

    expect((await member.get('/notifications')).body.items).toMatchObject([{ type: expectedType }]);
  });

  it('shows the member the reason without the reviewer', async () => {
    const { member, reviewer, path } = await createPendingVerification();
    await reviewer.post(`${path}/reject`, { reason: ' Too dark ' });

    const response = await member.get('/me/verification');

    expect(response.body.verification).toMatchObject({
      status: 'rejected',
      reason: 'Too dark',
      reviewedBy: null,
    });
  });

  it('requires a reason for a rejection', async () => {
    const { reviewer, path } = await createPendingVerification();

    const response = await reviewer.post(`${path}/reject`, { reason: ' ' });

    expect(response.body.error.fields).toEqual({ reason: 'reason_required' });
  });

  it("refuses the reviewer's own submission", async () => {
    const reviewer = await createReviewer(server);
    const verification = await createVerification(reviewer);

    const response = await reviewer.post(`/verifications/${verification.id}/approve`);

    expect(response.body.error.code).toBe('self_review');
  });

  it('accepts one of two concurrent decisions', async () => {
    const { reviewer, path } = await createPendingVerification();

    const responses = await Promise.all([
      reviewer.post(`${path}/approve`),
      reviewer.post(`${path}/reject`, { reason: 'unreadable' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('ID images', () => {
  it('stay in storage while the submission is pending', async () => {
    await createPendingVerification();

    await server.runAllJobsAfter({ days: 60 });

    expect(await listStoredFileNames(server)).toHaveLength(3);
  });

  it.each([
    ['approve', { days: 30, minutes: -1 }, 3],
    ['approve', { days: 30 }, 0],
    ['reject', { days: 30 }, 0],
  ])('after %s and %o, number %i in storage', async (action, duration, expectedFileCount) => {
    const { reviewer, path } = await createPendingVerification();
    await server.advanceClock({ days: 2 });
    await reviewer.post(`${path}/${action}`, { reason: 'unreadable' });

    await server.runAllJobsAfter(duration);

    expect(await listStoredFileNames(server)).toHaveLength(expectedFileCount);
  });

  it('leave the badge in place when they expire', async () => {
    const { member, reviewer, path } = await createPendingVerification();
    await reviewer.post(`${path}/approve`);

    await server.runAllJobsAfter({ days: 30 });

    expect((await member.get('/me/verification')).body.verification).toMatchObject({
      frontUrl: null,
      user: { verified: 'approved' },
    });
  });

  it('outlive a rejection when a later submission reuses them', async () => {
    const { member, reviewer, verification, path } = await createPendingVerification();
    const { frontUrl, backUrl } = verification;
    await reviewer.post(`${path}/reject`, { reason: 'face_mismatch' });
    await member.post('/verifications', { frontUrl, backUrl, selfieUrl: await uploadIdentityImage(member) });

    await server.runAllJobsAfter({ days: 30 });

    expect((await reviewer.get(frontUrl)).status).toBe(200);
  });
});

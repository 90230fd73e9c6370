import { getSuccessBody } from './api-client';
import { uploadIdentityImage } from './media-factory';
import type { TestServer } from './test-server';
import { createUser, type TestUser } from './user-factory';

export function createReviewer(server: TestServer) {
  return createUser(server, { displayName: 'Nadia', role: 'reviewer' });
}

/** Returns a valid `POST /verifications` body. */
export async function createVerificationBody(user: TestUser) {
  const [frontUrl, backUrl, selfieUrl] = await Promise.all([
    uploadIdentityImage(user),
    uploadIdentityImage(user),
    uploadIdentityImage(user),
  ]);
  return { frontUrl, backUrl, selfieUrl };
}

export async function createVerification(user: TestUser) {
  return getSuccessBody(user.post('/verifications', await createVerificationBody(user)));
}

/** `overrides` are fields of the `POST /reports` body. */
export function createReport(reporter: TestUser, targetType: string, target: { id: string }, overrides = {}) {
  return getSuccessBody(
    reporter.post('/reports', { targetType, targetId: target.id, reason: 'scam', ...overrides }),
  );
}

export function resolveReport(reviewer: TestUser, report: { id: string }, action: string) {
  return getSuccessBody(reviewer.post(`/reports/${report.id}/resolve`, { action }));
}

/** Suspends `user` through a report. Resolves with the reviewer. */
export async function suspendUser(user: TestUser) {
  const reviewer = await createReviewer(user.server);
  await resolveReport(reviewer, await createReport(reviewer, 'user', user), 'suspend');
  return reviewer;
}

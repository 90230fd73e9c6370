import { randomInt, randomUUID } from 'node:crypto';

import { addDuration } from '../../src/clock';
import { getSuccessBody, type ApiResponse } from '../api-client';
import { createListingBody } from '../listing-factory';
import { createImage } from '../media-factory';
import { createVerificationBody } from '../moderation-factory';
import { getLastCode } from '../sent-codes';
import type { TestServer } from '../test-server';
import type { TestUser } from '../user-factory';

export type ServerWithJobs = TestServer & { runDueJobs(): Promise<void> };
export type Caller = TestUser & { server: ServerWithJobs };
export type RouteTarget = Record<string, unknown>;

/** Routes ignore the parameters that they do not take. */
const QUERY_STRING = '?lat=36.75&lng=3.06&direction=received';

const PASSWORD = 'correct horse';
const PROFILE = { displayName: 'Amine', wilaya: 16, language: 'en' };

function generatePhone() {
  return `+2137${randomInt(10_000_000, 100_000_000)}`;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function registerAccount(server: TestServer) {
  const credentials = { email: generateEmail(), password: PASSWORD };
  await getSuccessBody(server.visitor.post('/auth/register', { ...PROFILE, ...credentials }));
  return credentials;
}

async function receiveCode(
  server: ServerWithJobs,
  gateway: TestServer['smsGateway' | 'mailer'],
  pendingResponse: Promise<ApiResponse>,
) {
  await getSuccessBody(pendingResponse);
  await server.runDueJobs();
  return getLastCode(gateway);
}

async function receiveSmsCode(server: ServerWithJobs) {
  const phone = generatePhone();
  const request = server.visitor.post('/auth/sms/request', { phone });
  return { phone, code: await receiveCode(server, server.smsGateway, request) };
}

/** By route, a function that builds a valid body for one caller, so that only access decides the status. */
const ROUTE_BODIES: Record<string, (user: Caller, target: RouteTarget) => unknown> = {
  'POST /auth/sms/request': () => ({ phone: generatePhone() }),
  'POST /auth/sms/verify': ({ server }) => receiveSmsCode(server),
  'POST /auth/sms/register': async ({ server }) => ({
    ...PROFILE,
    ...(await getSuccessBody(server.visitor.post('/auth/sms/verify', await receiveSmsCode(server)))),
  }),
  'POST /auth/register': () => ({ ...PROFILE, email: generateEmail(), password: PASSWORD }),
  'POST /auth/login': ({ server }) => registerAccount(server),
  'POST /auth/password/request': () => ({ email: generateEmail() }),
  'POST /auth/password/reset': async ({ server }) => {
    const credentials = await registerAccount(server);
    const request = server.visitor.post('/auth/password/request', credentials);
    return { ...credentials, code: await receiveCode(server, server.mailer, request) };
  },
  'POST /auth/email/verify': async user => ({
    code: await receiveCode(user.server, user.server.mailer, user.post('/auth/email/request')),
  }),
  'POST /delete-account': () => ({ contact: generateEmail() }),
  'POST /delete-account/confirm': async ({ server }) => {
    const { email: contact } = await registerAccount(server);
    const request = server.visitor.post('/delete-account', { contact });
    return { contact, code: await receiveCode(server, server.mailer, request) };
  },
  'PATCH /me': () => ({ wilaya: 31 }),
  'PUT /me/push-token': () => ({ token: randomUUID() }),

  'POST /media': async () => {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(await createImage().toBuffer())]), 'photo.jpg');
    return body;
  },
  'POST /listings': user => createListingBody(user),
  'PATCH /listings/:id': () => ({ priceDzd: 40_000 }),
  'POST /saved-searches': () => ({ q: 'piano', lat: 36.75, lng: 3.06 }),

  'POST /conversations': (_user, { listingId }) => ({ listingId }),
  'POST /meetings': ({ server }, conversation) => ({
    conversationId: conversation.id,
    at: addDuration(server.context.clock.getNow(), { days: 1 }),
    place: 'Grande Poste',
  }),
  'POST /offers': (_user, { listingId }) => ({ listingId, type: 'cash', amountDzd: 40_000 }),
  'POST /offers/:id/counter': () => ({ type: 'cash', amountDzd: 42_000 }),
  'POST /listings/:id/reservations': (_user, { buyerId }) => ({ buyerId }),
  'POST /reviews': (_user, { listingId }) => ({ listingId, stars: 5 }),

  'POST /verifications': createVerificationBody,
  'POST /verifications/:id/reject': () => ({ reason: 'unreadable' }),
  'POST /reports': (_user, message) => ({ targetType: 'message', targetId: message.id, reason: 'scam' }),
  'POST /reports/:id/resolve': () => ({ action: 'dismiss' }),
};

/** Returns a valid request of `user` to `route`, whose path parameters are the fields of `target`. */
export async function buildRouteRequest(route: string, user: Caller, target: RouteTarget) {
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => String(target[name])) + QUERY_STRING;
  return { method, path, body: await ROUTE_BODIES[route]?.(user, target) };
}

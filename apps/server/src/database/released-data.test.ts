import { cp, readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../scripts/local-databases';
import { createApiClient } from '../../test/api-client';
import { runDueJobs } from '../../test/server-fixture';
import { createTestServer } from '../../test/test-server';
import { createLogger } from '../logger';
import { createPool } from './connection';
import { migrateDatabase } from './migrate';

const FIXTURE_URL = new URL('../../test/fixtures/release-1.0.0/', import.meta.url);
const LAST_RELEASED_MIGRATION = '0010-notifications';

/** One hour before the fixture's meeting. */
const UPGRADE_TIME = new Date('2100-01-05T08:00:00.000Z');

const SESSION_TOKENS = {
  seller: '2QumjwNHi5yoN03ByPPdA8_tnJv-NYbIdqnVf_Jibto',
  buyer: 'Hi58hX3LnOhceppVWTnVJSOEOvczBBOqNpT3k1wB6ms',
  reviewer: 'mnmL3I9NEq1khmOFKPbViqzCplfsvkvFH12Lrm-c718',
};
const PHOTO_NAME = '5f65210fd2a6568becf4ab7816962a37-64x48-808080';
const VOICE_KEY = '9aa7982f125532ae997846aa2dd1c96b.m4a';
const ID_FRONT_KEY = 'c6e1f6c2d53d9d2fa335312c7122717a.jpg';

async function applyReleasedMigrations(pool) {
  const migrationsByPath = import.meta.glob(['./migrations/*.ts', '!**/*.test.ts'], { eager: true });
  const migrations = Object.fromEntries(
    Object.entries(migrationsByPath).map(([path, migration]) => [basename(path, '.ts'), migration]),
  );
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => migrations },
  });

  await migrateJobQueue({ pgPool: pool });
  const { error } = await migrator.migrateTo(LAST_RELEASED_MIGRATION);
  if (error) {
    throw error;
  }
}

async function createUpgradedDatabase() {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, createLogger('error'));
  await applyReleasedMigrations(pool);
  await pool.query(await readFile(new URL('database.sql', FIXTURE_URL), 'utf8'));
  await migrateDatabase(pool);
  await pool.end();
  return database;
}

const upgradedDatabase = await createUpgradedDatabase();
afterAll(() => upgradedDatabase.dropDatabase());

/** Each server has its own copy of the upgraded database and of the media. */
async function startUpgradedServer() {
  const server = await createTestServer(
    { getNow: () => UPGRADE_TIME },
    { templateName: upgradedDatabase.name },
  );
  await cp(new URL('media', FIXTURE_URL), server.mediaDirectory, { recursive: true });
  return Object.assign(server, { getClient: role => createApiClient(server.url, SESSION_TOKENS[role]) });
}

describe('reading the data of release 1.0.0', async () => {
  const server = await startUpgradedServer();
  afterAll(() => server.close());
  const photoUrl = `${server.url}/media/${PHOTO_NAME}.jpg`;

  it.each([
    ['seller', '/me', { phone: '+213551234567', language: 'ar-DZ', ratingAvg: 4, completedDeals: 1 }],
    ['buyer', '/me', { displayName: 'Sara', email: 'sara@example.com', blockedIds: ['3'] }],
    [
      'buyer',
      '/listings/1',
      { description: 'نقي بزاف', priceDzd: 45_000, swapWishes: 'Un vélo', photos: [photoUrl] },
    ],
    ['seller', '/listings/3', { status: 'reserved', reservedFor: '2', waitlist: ['3'] }],
    ['seller', '/offers/3', { status: 'pending', topUpDzd: 20_000, offeredItems: [{ title: 'Vélo VTT' }] }],
    ['buyer', '/reservations/1', { outcome: 'completed', isReviewed: true, listing: { status: 'sold' } }],
    ['seller', '/conversations/3', { listingId: '1', unreadCount: 3 }],
    ['buyer', '/meetings/1', { status: 'accepted', at: '2100-01-05T09:00:00.000Z', place: 'Grande Poste' }],
    [
      'seller',
      '/me/verification',
      { verification: { status: 'approved', frontUrl: `${server.url}/identity-images/${ID_FRONT_KEY}` } },
    ],
  ])('gives the %s the resource %s', async (role, path, expectedFields) => {
    expect((await server.getClient(role).get(path)).body).toMatchObject(expectedFields);
  });

  it.each([
    ['buyer', '/listings?lat=36.75&lng=3.06', [{ id: '3' }, { id: '1', seller: { verified: 'approved' } }]],
    ['buyer', '/listings?lat=36.75&lng=3.06&q=iphone', [{ id: '1' }]],
    // The seller has hidden the only listing of another member.
    ['seller', '/listings?lat=36.75&lng=3.06', []],
    ['buyer', '/swap-matches?lat=36.75&lng=3.06', [{ id: '1', offeredListingId: '4' }]],
    ['buyer', '/saved-searches', [{ q: 'piano', radius: 25 }]],
    ['buyer', '/users/1/reviews', [{ authorId: '2', stars: 4, comment: 'Sérieux' }]],
    ['reviewer', '/favourites', [{ id: '1' }]],
    ['reviewer', '/reports', [{ targetId: '4', reason: 'misleading' }]],
    [
      'buyer',
      '/conversations/3/messages',
      [
        { type: 'offer', payload: { offerId: '3' } },
        { type: 'text', body: 'مازال كاين؟' },
        { type: 'voice', mediaUrl: `${server.url}/media/${VOICE_KEY}`, durationSec: 10 },
        { type: 'meeting', payload: { meetingId: '1' } },
      ],
    ],
  ])('gives the %s the list %s', async (role, path, expectedItems) => {
    expect((await server.getClient(role).get(path)).body.items).toMatchObject(expectedItems);
  });

  it.each([
    ['/media', 'photo/5f', `${PHOTO_NAME}.jpg`],
    ['/media', 'photo/5f', `${PHOTO_NAME}.card.webp`],
    ['/media', 'photo/5f', `${PHOTO_NAME}.thumbnail.webp`],
    ['/media', 'voice/9a', VOICE_KEY],
    ['/identity-images', 'identity/c6', ID_FRONT_KEY],
  ])('serves under %s the file %s/%s', async (pathPrefix, directory, key) => {
    const expectedBytes = await readFile(new URL(`media/${directory}/${key}`, FIXTURE_URL));

    expect((await server.getClient('seller').get(`${pathPrefix}/${key}`)).bytes).toEqual(expectedBytes);
  });
});

describe('continuing from the data of release 1.0.0', () => {
  let server;

  beforeEach(async () => {
    server = await startUpgradedServer();
    return () => server.close();
  });

  it('signs in with a stored password', async () => {
    const response = await server.visitor.post('/auth/login', {
      email: 'sara@example.com',
      password: 'correct horse',
    });

    expect(response.body.user.id).toBe('2');
  });

  it('accepts a pending offer', async () => {
    const response = await server.getClient('seller').post('/offers/3/accept');

    expect(response.body).toMatchObject({ status: 'accepted', reservation: { id: '3' } });
  });

  it('runs a queued job', async () => {
    await runDueJobs(server);

    expect(server.pushGateway.sentMessages).toMatchObject([
      { token: 'device-1', data: { notification: expect.stringContaining('"meeting_reminder"') } },
    ]);
  });
});

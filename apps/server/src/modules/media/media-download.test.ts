import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  createImage,
  postFile,
  readAudioFixture,
  uploadIdentityImage,
  uploadPhoto,
  uploadVoice,
} from '../../../test/media-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

describe('GET /media/:key', () => {
  it.each([
    ['.jpg', 'image/jpeg', 1600],
    ['.card.webp', 'image/webp', 1024],
    ['.thumbnail.webp', 'image/webp', 480],
  ])('serves %s as %s, %i px wide', async (suffix, expectedType, expectedWidth) => {
    const jpeg = await createImage({ width: 1600, height: 200 }).toBuffer();
    const { body } = await postFile(await createUser(server), jpeg);

    const response = await server.visitor.get(body.url.replace('.jpg', suffix));

    expect(response.headers.get('content-type')).toBe(expectedType);
    expect((await sharp(response.bytes).metadata()).width).toBe(expectedWidth);
  });

  it('marks the response as immutable', async () => {
    const response = await server.visitor.get(await uploadPhoto(await createUser(server)));

    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });

  it('serves a visitor who is over the request limit', async () => {
    const url = await uploadPhoto(await createUser(server));
    await server.consumeQuota('visitorRequestsPerIp', '127.0.0.1', 600);

    expect((await server.visitor.get(url)).status).toBe(200);
  });

  it.each([
    ['bytes=0-1', 206, 'bytes 0-1/1090', [0, 2]],
    ['bytes=1000-', 206, 'bytes 1000-1089/1090', [1000, 1090]],
    ['bytes=-10', 206, 'bytes 1080-1089/1090', [1080, 1090]],
    ['bytes=5000-', 416, 'bytes */1090', [0, 0]],
    ['malformed', 200, null, [0, 1090]],
  ])('answers "Range: %s" with %i', async (range, expectedStatus, expectedRange, [startIndex, endIndex]) => {
    const recording = await readAudioFixture('aac-10s.m4a');
    const url = await uploadVoice(await createUser(server));

    const response = await fetch(url, { headers: { range } });

    expect([response.status, response.headers.get('content-range')]).toEqual([expectedStatus, expectedRange]);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(recording.subarray(startIndex, endIndex));
  });

  it('returns 404 for an unknown key', async () => {
    expect((await server.visitor.get('/media/unknown.jpg')).status).toBe(404);
  });

  it('returns 404 for the key of an ID image, also to its owner', async () => {
    const owner = await createUser(server);
    const url = await uploadIdentityImage(owner);

    const response = await owner.get(url.replace('/identity-images/', '/media/'));

    expect(response.status).toBe(404);
  });

  it('returns an uncached 503 when storage cannot read the file', async () => {
    const url = await uploadPhoto(await createUser(server));
    await server.context.storage.deleteAll();

    const response = await server.visitor.get(url);

    expect([response.status, response.headers.get('cache-control')]).toEqual([503, null]);
  });
});

describe('GET /identity-images/:key', () => {
  it('serves the owner with no-store', async () => {
    const owner = await createUser(server);

    const response = await owner.get(await uploadIdentityImage(owner));

    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  it.each([
    ['a reviewer', 200, () => createUser(server, { role: 'reviewer' })],
    ['a suspended reviewer', 403, () => createUser(server, { role: 'reviewer', suspendedAt: new Date(0) })],
    ['another member', 403, () => createUser(server)],
    ['a visitor', 401, async () => server.visitor],
  ])('answers %s with %i', async (_description, expectedStatus, createViewer) => {
    const url = await uploadIdentityImage(await createUser(server));
    const viewer = await createViewer();

    expect((await viewer.get(url)).status).toBe(expectedStatus);
  });
});

import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { formatResult } from '../../../test/deal-fixture';
import { createImage, postFile, postPhoto, readAudioFixture, uploadPhoto } from '../../../test/media-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

const MEGABYTE = 1024 * 1024;

async function postAsMember(contents, path?) {
  return postFile(await createUser(server), contents, path);
}

async function uploadThenDownload(contents, path?) {
  const owner = await createUser(server);
  const { body } = await postFile(owner, contents, path);
  return (await owner.get(body.url)).bytes;
}

/** The first quantization table, which the encoder derives from its quality setting. */
function readQuantizationTable(jpeg) {
  const segmentIndex = jpeg.indexOf('ffdb', 0, 'hex') + 2;
  return jpeg.subarray(segmentIndex, segmentIndex + jpeg.readUInt16BE(segmentIndex));
}

function padFile(contents, byteCount) {
  return Buffer.concat([contents], byteCount);
}

describe('POST /media with a photo', () => {
  // Each row lists the stored quadrants, row by row. Upright, they read 0 1 / 2 3.
  it.each([
    [1, [0, 1, 2, 3]],
    [2, [1, 0, 3, 2]],
    [3, [3, 2, 1, 0]],
    [4, [2, 3, 0, 1]],
    [5, [0, 2, 1, 3]],
    [6, [1, 3, 0, 2]],
    [7, [3, 1, 2, 0]],
    [8, [2, 0, 3, 1]],
  ])('stores EXIF orientation %i upright', async (orientation, quadrants) => {
    const greyStep = 80;
    const jpeg = await sharp(Buffer.from(quadrants.map(quadrant => quadrant * greyStep)), {
      raw: { width: 2, height: 2, channels: 1 },
    })
      .resize(64, 32, { kernel: 'nearest', fit: 'fill' })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const storedJpeg = await uploadThenDownload(jpeg);

    const greyLevels = await sharp(storedJpeg).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
    expect([...greyLevels].map(level => Math.round(level / greyStep))).toEqual([0, 1, 2, 3]);
  });

  it.each(['/media', '/media?purpose=identity'])(
    'removes the GPS tags of a 600 px JPEG sent to %s',
    async path => {
      const jpeg = await createImage({ width: 600, height: 400 })
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 45/1 0/1' } })
        .toBuffer();

      const storedJpeg = await uploadThenDownload(jpeg, path);

      expect((await sharp(jpeg).metadata()).exif).toBeDefined();
      expect((await sharp(storedJpeg).metadata()).exif).toBeUndefined();
    },
  );

  it.each([
    [
      { width: 3200, height: 1600 },
      { width: 1600, height: 800 },
    ],
    [
      { width: 600, height: 400 },
      { width: 600, height: 400 },
    ],
  ])('stores %o as %o', async (size, expectedSize) => {
    const storedJpeg = await uploadThenDownload(await createImage(size).toBuffer());

    expect(await sharp(storedJpeg).metadata()).toMatchObject(expectedSize);
  });

  it('encodes a photo of quality 100 again at quality 70', async () => {
    const referenceJpeg = await createImage().jpeg({ quality: 70 }).toBuffer();

    const storedJpeg = await uploadThenDownload(await createImage().jpeg({ quality: 100 }).toBuffer());

    expect(readQuantizationTable(storedJpeg)).toEqual(readQuantizationTable(referenceJpeg));
  });

  it.each(['srgb', 'b-w', 'cmyk'])(
    'names a %s photo by a random token, its size and its colour',
    async colorSpace => {
      const response = await postAsMember(await createImage().toColorspace(colorSpace).toBuffer());

      expect(response.status).toBe(201);
      expect(response.body.url).toMatch(/\/media\/[0-9a-f]{32}-64x48-[0-9a-f]{6}\.jpg$/);
    },
  );

  it('keeps the card rendition of a detailed photo under a third of its 1600 px JPEG', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    const jpeg = await sharp({ create: { width: 1600, height: 400, channels: 3, background: 'grey', noise } })
      .jpeg({ quality: 70 })
      .toBuffer();
    const { body } = await postAsMember(jpeg);

    const card = await server.visitor.get(body.url.replace('.jpg', '.card.webp'));

    expect(card.status).toBe(200);
    expect(card.bytes.length).toBeLessThan(jpeg.length / 3);
  });

  it.each([
    ['header', 20],
    ['pixel data', -200],
  ])('refuses a JPEG that is truncated in its %s', async (_section, endIndex) => {
    const jpeg = await createImage({ width: 600, height: 400 }).toBuffer();

    expect(formatResult(await postAsMember(jpeg.subarray(0, endIndex)))).toBe('400 photo_corrupt');
  });

  it('accepts a photo of exactly 10 MB', async () => {
    const response = await postAsMember(padFile(await createImage().toBuffer(), 10 * MEGABYTE));

    expect(response.status).toBe(201);
  });

  it.each([10 * MEGABYTE + 1, 12 * MEGABYTE])('refuses a photo of %i bytes', async byteCount => {
    const response = await postAsMember(padFile(await createImage().toBuffer(), byteCount));

    expect(formatResult(response)).toBe('413 photo_too_large');
  });

  it('refuses a photo whose header declares over 50 megapixels', async () => {
    const jpeg = await createImage().toBuffer();
    const frameHeaderIndex = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(7072, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(7072, frameHeaderIndex + 7);

    expect(formatResult(await postAsMember(jpeg))).toBe('413 photo_too_many_pixels');
  });
});

describe('POST /media with a voice message', () => {
  it.each([
    ['aac-10s.m4a', 10],
    ['aac-10s.aac', 10],
    ['aac-120s.m4a', 120],
  ])('stores %s with a duration of %i s', async (fileName, expectedDurationSec) => {
    await postAsMember(await readAudioFixture(fileName));

    const rows = await server.context.database.selectFrom('media').select(['kind', 'durationSec']).execute();
    expect(rows).toEqual([{ kind: 'voice', durationSec: expectedDurationSec }]);
  });

  it.each([
    ['aac-122s.m4a', 400, 'voice_too_long'],
    ['aac-122s.aac', 400, 'voice_too_long'],
    ['alac-1s.m4a', 415, 'voice_not_aac'],
    ['video-1s.mp4', 415, 'voice_not_aac'],
  ])('refuses %s with %i %s', async (fileName, expectedStatus, expectedCode) => {
    const response = await postAsMember(await readAudioFixture(fileName));

    expect(formatResult(response)).toBe(`${expectedStatus} ${expectedCode}`);
  });

  it('refuses a truncated recording', async () => {
    const recording = await readAudioFixture('aac-10s.m4a');

    expect(formatResult(await postAsMember(recording.subarray(0, 200)))).toBe('400 voice_corrupt');
  });

  it('refuses a recording over 5 MB', async () => {
    const response = await postAsMember(padFile(await readAudioFixture('aac-10s.m4a'), 5 * MEGABYTE + 1));

    expect(formatResult(response)).toBe('413 voice_too_large');
  });

  it('refuses a recording as an ID image', async () => {
    const response = await postAsMember(await readAudioFixture('aac-10s.m4a'), '/media?purpose=identity');

    expect(formatResult(response)).toBe('415 unsupported_media_type');
  });
});

describe('POST /media', () => {
  it.each([
    ['a text file', async () => Buffer.from('This is text')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['a PNG', () => createImage().png().toBuffer()],
    ['an AVIF', () => createImage().avif({ effort: 0 }).toBuffer()],
  ])('refuses %s named photo.jpg', async (_description, createContents) => {
    expect(formatResult(await postAsMember(await createContents()))).toBe('415 unsupported_media_type');
  });

  it('refuses a JSON body', async () => {
    const owner = await createUser(server);

    expect(formatResult(await owner.post('/media', {}))).toBe('415 unsupported_media_type');
  });

  it('refuses a multipart body without a file', async () => {
    const owner = await createUser(server);

    expect(formatResult(await owner.post('/media', new FormData()))).toBe('400 invalid_request');
  });

  it.each([
    ['has no boundary', 'multipart/form-data'],
    ['ends inside the file', 'multipart/form-data; boundary=b'],
  ])('returns 400 for a multipart body that %s', async (_description, contentType) => {
    const { token } = await createUser(server);

    const response = await fetch(`${server.url}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
      body: '--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\nabc',
    });

    expect(response.status).toBe(400);
  });

  it('returns 429 after 400 uploads in an hour', async () => {
    const owner = await createUser(server);
    await uploadPhoto(owner);
    await server.pool.query('UPDATE rate_limits SET points = 400');

    expect(formatResult(await postPhoto(owner))).toBe('429 rate_limited');
  });

  it('returns 503 when storage fails', async () => {
    const putSpy = vi.spyOn(server.context.storage, 'put').mockRejectedValue(new Error('ENOSPC'));
    onTestFinished(() => putSpy.mockRestore());

    expect(formatResult(await postAsMember(await createImage().toBuffer()))).toBe('503 service_unavailable');
  });
});

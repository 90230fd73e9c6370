import { describe, expect, it } from 'vitest';

import { getSuccessBody } from '../../../test/api-client';
import { createConversation, sendMessage } from '../../../test/chat-factory';
import { createCashOffer } from '../../../test/deal-factory';
import { createListing, createPhotoRecord } from '../../../test/listing-factory';
import {
  listStoredFileNames,
  uploadIdentityImage,
  uploadPhoto,
  uploadVoice,
} from '../../../test/media-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

async function createListingWithUpload() {
  const seller = await createUser(server);
  const url = await uploadPhoto(seller);
  return { seller, url, listing: await createListing(seller, { photos: [url] }) };
}

async function replacePhotos(seller, listing) {
  await getSuccessBody(
    seller.patch(`/listings/${listing.id}`, { photos: [await createPhotoRecord(seller)] }),
  );
}

describe('an upload that nothing references', () => {
  it.each([
    ['photo', uploadPhoto],
    ['voice message', uploadVoice],
    ['ID image', uploadIdentityImage],
  ])('loses every file of its %s after 7 days', async (_kind, uploadMedia) => {
    await uploadMedia(await createUser(server));

    await server.runAllJobsAfter({ days: 7 });

    expect(await listStoredFileNames(server)).toEqual([]);
  });

  it('stays until 7 days have passed', async () => {
    const url = await uploadPhoto(await createUser(server));

    await server.runAllJobsAfter({ days: 7, milliseconds: -1 });

    expect((await server.visitor.get(url)).status).toBe(200);
  });

  it('is deleted also when more than one batch is due', async () => {
    const owner = await createUser(server);
    const now = server.context.clock.getNow();
    const uploads = Array.from({ length: 450 }, (_, index) => ({
      key: `${index}.jpg`,
      ownerId: owner.id,
      kind: 'photo' as const,
      createdAt: now,
      referenceCheckAt: now,
    }));
    await server.context.database.insertInto('media').values(uploads).execute();

    await server.runScheduledJobs();

    expect(await server.context.database.selectFrom('media').select('key').execute()).toEqual([]);
  });

  it('is deleted 7 days after an edit removes it from an old listing', async () => {
    const { seller, url, listing } = await createListingWithUpload();
    await server.runAllJobsAfter({ days: 30 });
    await replacePhotos(seller, listing);

    await server.runAllJobsAfter({ days: 7 });

    expect((await seller.get(url)).status).toBe(404);
  });
});

describe('a referenced upload', () => {
  it('stays in a listing', async () => {
    const { url } = await createListingWithUpload();

    await server.runAllJobsAfter({ days: 7 });

    expect((await server.visitor.get(url)).status).toBe(200);
  });

  it('is not scheduled for another check', async () => {
    await createListingWithUpload();

    await server.runAllJobsAfter({ days: 7 });

    const rows = await server.context.database.selectFrom('media').select('referenceCheckAt').execute();
    expect(rows).toEqual([{ referenceCheckAt: null }]);
  });

  it('stays in a deleted listing only as its cover', async () => {
    const seller = await createUser(server);
    const photos = [await uploadPhoto(seller), await uploadPhoto(seller)];
    const listing = await createListing(seller, { photos });
    await server.runAllJobsAfter({ days: 30 });
    await seller.delete(`/listings/${listing.id}`);

    await server.runAllJobsAfter({ days: 7 });

    const responses = await Promise.all(photos.map(url => seller.get(url)));
    expect(responses.map(response => response.status)).toEqual([200, 404]);
  });

  it('stays in the snapshot of an offer', async () => {
    const { seller, url, listing } = await createListingWithUpload();
    await createCashOffer(await createUser(server), listing);
    await replacePhotos(seller, listing);

    await server.runAllJobsAfter({ days: 7 });

    expect((await seller.get(url)).status).toBe(200);
  });

  it('stays in a message', async () => {
    const buyer = await createUser(server);
    const conversation = await createConversation(buyer, await createListing(await createUser(server)));
    const mediaUrl = await uploadPhoto(buyer);
    await sendMessage(buyer, { conversationId: conversation.id, type: 'photo', mediaUrl });

    await server.runAllJobsAfter({ days: 7 });

    expect((await buyer.get(mediaUrl)).status).toBe(200);
  });

  it('stays in a verification', async () => {
    const member = await createUser(server);
    const [frontUrl, backUrl, selfieUrl] = await Promise.all(
      [member, member, member].map(uploadIdentityImage),
    );
    await getSuccessBody(member.post('/verifications', { frontUrl, backUrl, selfieUrl }));

    await server.runAllJobsAfter({ days: 7 });

    expect(await listStoredFileNames(server)).toHaveLength(3);
  });
});

import type { Context } from '@tebdila/server/context';
import { createLookup } from '@tebdila/server/database/lookup';
import { updateUser } from '@tebdila/server/modules/users/user-queries';

import { createDemoActivity } from './demo-activity';
import { DemoClient } from './demo-client';
import type { DemoContext } from './demo-context';
import { createDemoHistory } from './demo-history';
import demoListings from './demo-listings.json' with { type: 'json' };
import { DEMO_MEMBERS } from './demo-members';

/** Listings from this price on have three pictures. */
const MULTIPLE_PICTURES_PRICE_DZD = 100_000;

/** Spreads a member's listings over neighbouring geohash cells. */
const POSITION_STEP_DEGREES = 0.007;

type DemoListing = (typeof demoListings)[keyof typeof demoListings];

async function publishListing(
  owner: DemoClient,
  { picture, fields }: DemoListing,
  index: number,
): Promise<string> {
  const framingIndexes = fields.priceDzd >= MULTIPLE_PICTURES_PRICE_DZD ? [0, 1, 2] : [0];
  const photos = await Promise.all(
    framingIndexes.map(framingIndex => owner.uploadPicture({ ...picture, framingIndex })),
  );
  const { wilaya, geo: home } = owner.member;
  const geo = {
    lat: home.lat - (index % 4) * POSITION_STEP_DEGREES,
    lng: home.lng - (index % 3) * POSITION_STEP_DEGREES,
  };
  return (
    await owner.sendRequest('POST', '/listings', {
      ...fields,
      clientId: `demo-${index}`,
      photos,
      geo,
      wilaya,
    })
  ).id;
}

/** Creates everything through the API at `apiUrl`, except what only an operator can set. */
export async function createDemoData(
  context: Context,
  apiUrl: string,
  advanceClock: DemoContext['advanceClock'],
): Promise<void> {
  const members = [];
  for (const [name, member] of Object.entries(DEMO_MEMBERS)) {
    const client = new DemoClient(apiUrl, member);
    await client.registerAccount();
    await updateUser(context, client.userId, {
      emailConfirmedAt: context.clock.getNow(),
      role: name === 'reviewer' ? 'reviewer' : 'member',
    });
    members.push({ id: name, client });
  }
  const getMember = createLookup('demo members', members);

  const listings = [];
  for (const [index, [name, listing]] of Object.entries(demoListings).entries()) {
    const owner = getMember(listing.member).client;
    listings.push({
      id: name,
      listingId: await publishListing(owner, listing, index),
      priceDzd: listing.fields.priceDzd,
      owner,
    });
  }

  const demo: DemoContext = {
    getClient: name => getMember(name).client,
    getListing: createLookup('demo listings', listings),
    advanceClock,
  };
  await createDemoHistory(demo);
  await Promise.all(members.map(({ client }) => client.markEverythingRead()));
  await createDemoActivity(demo);
}

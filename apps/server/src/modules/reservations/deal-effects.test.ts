import { describe, expect, it } from 'vitest';

import {
  acceptOffer,
  createCashOffer,
  createSwapOffer,
  joinWaitlist,
  reserveListing,
} from '../../../test/deal-factory';
import {
  createDealFixture,
  createReservedFixture,
  getAccount,
  getListing,
  getOfferStatus,
  listNotificationTypes,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { createReport, createReviewer, resolveReport, suspendUser } from '../../../test/moderation-factory';
import { setUpServer } from '../../../test/server-fixture';

const server = await setUpServer();

describe('deleting a listing', () => {
  it('closes its waiting list without a promotion', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await reserveListing(seller, buyer, listing);
    await joinWaitlist(otherBuyer, listing);

    await seller.delete(`/listings/${listing.id}`);

    expect(await listNotificationTypes(otherBuyer)).toEqual(['waitlist_closed']);
  });

  it('frees the target of the swap that had reserved it', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const item = await createListing(buyer);
    await acceptOffer(seller, await createSwapOffer(buyer, listing, [item]));

    await buyer.delete(`/listings/${item.id}`);

    expect(await getListing(seller, listing)).toMatchObject({ status: 'active' });
  });
});

describe("a reviewer's removal of a listing", () => {
  it('cancels the reservation instead of releasing it', async () => {
    const { buyer, otherBuyer, listing, path } = await createReservedFixture(server);
    const report = await createReport(otherBuyer, 'listing', listing);

    await resolveReport(await createReviewer(server), report, 'remove');

    expect((await buyer.get(path)).body.outcome).toBe('cancelled');
  });
});

describe('a block', () => {
  it("keeps a third member's offer on the same listing", async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await createCashOffer(buyer, listing);
    const otherOffer = await createCashOffer(otherBuyer, listing);

    await seller.put(`/blocks/${buyer.id}`);

    expect(await getOfferStatus(seller, otherOffer)).toBe('pending');
  });
});

describe('a suspension', () => {
  async function suspendMemberWithDeals(role: 'seller' | 'buyer' | 'otherBuyer') {
    const fixture = await createDealFixture(server);
    await reserveListing(fixture.seller, fixture.buyer, fixture.listing);
    const otherOffer = await createCashOffer(fixture.otherBuyer, fixture.listing);
    await joinWaitlist(fixture.otherBuyer, fixture.listing);
    await suspendUser(fixture[role]);
    return { ...fixture, otherOffer };
  }

  it.each(['seller', 'otherBuyer'] as const)('withdraws the pending offers of the %s', async role => {
    const { seller, otherOffer } = await suspendMemberWithDeals(role);

    expect(await getOfferStatus(seller, otherOffer)).toBe('withdrawn');
  });

  it("passes a holder's reservation to the waiting list", async () => {
    const { seller, otherBuyer, listing } = await suspendMemberWithDeals('buyer');

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: otherBuyer.id });
  });

  it('costs the other side no cancelled deal', async () => {
    const { seller } = await suspendMemberWithDeals('buyer');

    expect(await getAccount(seller)).toMatchObject({ cancelledDeals: 0 });
  });

  it("promotes nobody on a seller's listing", async () => {
    const { otherBuyer } = await suspendMemberWithDeals('seller');

    expect(await listNotificationTypes(otherBuyer)).toEqual(['offer_withdrawn', 'waitlist_closed']);
  });

  it('removes a waiting member without ending the reservation', async () => {
    const { seller, buyer, listing } = await suspendMemberWithDeals('otherBuyer');

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: buyer.id, waitlist: [] });
  });
});

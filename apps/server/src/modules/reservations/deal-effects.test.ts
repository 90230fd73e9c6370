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
  getAccount,
  getListing,
  getOfferStatus,
  listNotificationTypes,
} from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';
import { runInTransaction } from '../../database/transaction';
import { closeDealsBetweenUsers, closeDealsOfListing, closeDealsOfUser } from './deal-effects';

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

describe('closeDealsOfListing', () => {
  it('cancels the reservation instead of releasing it when the cause is moderation', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const reservation = await reserveListing(seller, buyer, listing);

    await runInTransaction(server.context, transaction =>
      closeDealsOfListing(transaction, listing.id, 'moderation'),
    );

    expect((await buyer.get(`/reservations/${reservation.id}`)).body.outcome).toBe('cancelled');
  });
});

describe('closeDealsBetweenUsers', () => {
  function closeDealsBetween(user: { id: string }, otherUser: { id: string }) {
    return runInTransaction(server.context, transaction =>
      closeDealsBetweenUsers(transaction, [user.id, otherUser.id]),
    );
  }

  it('withdraws only the offers between the two members', async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    const offer = await createCashOffer(buyer, listing);
    const otherOffer = await createCashOffer(otherBuyer, listing);

    await closeDealsBetween(seller, buyer);

    expect(await getOfferStatus(seller, offer)).toBe('withdrawn');
    expect(await getOfferStatus(seller, otherOffer)).toBe('pending');
  });

  it("removes one member from the other's waiting lists", async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    await reserveListing(seller, buyer, listing);
    await joinWaitlist(otherBuyer, listing);

    await closeDealsBetween(otherBuyer, seller);

    expect(await getListing(seller, listing)).toMatchObject({ waitlist: [] });
  });
});

describe('closeDealsOfUser', () => {
  async function closeDealsOf(role: 'seller' | 'buyer' | 'otherBuyer') {
    const fixture = await createDealFixture(server);
    const reservation = await reserveListing(fixture.seller, fixture.buyer, fixture.listing);
    const otherOffer = await createCashOffer(fixture.otherBuyer, fixture.listing);
    await joinWaitlist(fixture.otherBuyer, fixture.listing);
    await runInTransaction(server.context, transaction => closeDealsOfUser(transaction, fixture[role].id));
    return { ...fixture, reservation, otherOffer };
  }

  it.each(['seller', 'otherBuyer'] as const)('withdraws the pending offers of the %s', async role => {
    const { seller, otherOffer } = await closeDealsOf(role);

    expect(await getOfferStatus(seller, otherOffer)).toBe('withdrawn');
  });

  it("passes a holder's reservation to the waiting list", async () => {
    const { seller, otherBuyer, listing } = await closeDealsOf('buyer');

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: otherBuyer.id });
  });

  it('costs the other side no cancelled deal', async () => {
    const { seller } = await closeDealsOf('buyer');

    expect(await getAccount(seller)).toMatchObject({ cancelledDeals: 0 });
  });

  it("promotes nobody on a seller's listing", async () => {
    const { otherBuyer } = await closeDealsOf('seller');

    expect(await listNotificationTypes(otherBuyer)).toEqual(['offer_withdrawn', 'waitlist_closed']);
  });

  it('removes a waiting member without ending the reservation', async () => {
    const { seller, buyer, listing } = await closeDealsOf('otherBuyer');

    expect(await getListing(seller, listing)).toMatchObject({ reservedFor: buyer.id, waitlist: [] });
  });
});

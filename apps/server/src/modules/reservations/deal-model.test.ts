import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createUsers } from '../../../test/deal-fixture';
import { listViolatedDealInvariants } from '../../../test/deal-invariants';
import { createListing } from '../../../test/listing-factory';
import { setUpServer } from '../../../test/server-fixture';

const SEED = 20_270_108;
const RUN_COUNT = 6;
const STEP_COUNT = 60;
const USER_COUNT = 4;
const TIMEOUT_MS = 180_000;

const server = await setUpServer();

/** Members with two listings each. */
async function createMarket() {
  const users = await createUsers(server, USER_COUNT);
  const listings = [];
  for (const user of [...users, ...users]) {
    listings.push(await createListing(user));
  }
  return { users, listings };
}

function pickItem(items, index) {
  return items[index % items.length];
}

/** Resolves a generated step against the current rows, so that most steps name a deal that exists. */
async function resolveStep({ users, listings }, { userIndex, rowIndex, itemIndex }) {
  async function pickRow(table, condition) {
    const { rows } = await server.pool.query(
      `SELECT * FROM ${table} WHERE seller_id = ANY($1) AND ${condition} ORDER BY id`,
      [users.map(user => user.id)],
    );
    return pickItem(rows, rowIndex);
  }

  function buildTerms(buyerId) {
    const ownIds = listings.filter(listing => listing.sellerId === buyerId).map(listing => listing.id);
    const termOptions = [
      { type: 'cash', amountDzd: 40_000 },
      { type: 'swap', offeredListingIds: [pickItem(ownIds, rowIndex)], topUpDzd: -5000 },
      { type: 'swap', offeredListingIds: ownIds },
    ];
    return pickItem(termOptions, itemIndex);
  }

  const getUser = userId => users.find(user => user.id === userId);
  const pickParty = deal => getUser(pickItem([deal.seller_id, deal.buyer_id], userIndex));
  return {
    user: pickItem(users, userIndex),
    listing: pickItem(listings, rowIndex),
    getUser,
    pickParty,
    pickRow,
    buildTerms,
  };
}

function defineOfferAction(action) {
  return async ({ pickRow, getUser, buildTerms }) => {
    const offer = await pickRow('offers', `status = 'pending'`);
    const actorColumn = action === 'withdraw' ? 'from_user_id' : 'to_user_id';
    return (
      offer && getUser(offer[actorColumn]).post(`/offers/${offer.id}/${action}`, buildTerms(offer.buyer_id))
    );
  };
}

function defineReservationAction(action, condition = 'true') {
  return async ({ pickRow, pickParty }) => {
    const reservation = await pickRow('reservations', `outcome IS NULL AND ${condition}`);
    return reservation && pickParty(reservation).post(`/reservations/${reservation.id}/${action}`);
  };
}

function defineOwnerAction(method, pathSuffix, body) {
  return ({ listing, getUser }) =>
    getUser(listing.sellerId).sendRequest(method, `/listings/${listing.id}${pathSuffix}`, body);
}

/** Each operation resolves with its response, or with undefined when it sent no request. */
const OPERATIONS = {
  createOffer: ({ user, listing, buildTerms }) =>
    user.post('/offers', { listingId: listing.id, ...buildTerms(user.id) }),
  counterOffer: defineOfferAction('counter'),
  acceptOffer: defineOfferAction('accept'),
  declineOffer: defineOfferAction('decline'),
  withdrawOffer: defineOfferAction('withdraw'),
  releaseReservation: defineReservationAction('release'),
  declineReservation: defineReservationAction('decline', `source <> 'offer'`),
  completeReservation: defineReservationAction('complete'),
  archiveListing: defineOwnerAction('POST', '/archive'),
  republishListing: defineOwnerAction('POST', '/republish'),
  changeMode: defineOwnerAction('PATCH', '', { mode: 'cash' }),
  deleteListing: defineOwnerAction('DELETE', ''),
  async reserveManually({ pickRow, getUser }) {
    const conversation = await pickRow('conversations', 'true');
    return (
      conversation &&
      getUser(conversation.seller_id).post(`/listings/${conversation.listing_id}/reservations`, {
        buyerId: conversation.buyer_id,
      })
    );
  },
  async joinWaitlist({ pickRow, user }) {
    const listing = await pickRow('listings', `status = 'reserved'`);
    return listing && user.post(`/listings/${listing.id}/waitlist`);
  },
  leaveWaitlist: ({ user, listing }) => user.delete(`/listings/${listing.id}/waitlist/${user.id}`),
  async createReview({ pickRow, pickParty }) {
    const reservation = await pickRow('reservations', `outcome = 'completed'`);
    return (
      reservation && pickParty(reservation).post('/reviews', { listingId: reservation.listing_id, stars: 4 })
    );
  },
  advanceClock: () => server.advanceClock({ hours: 24 }),
  runDueJobs: () => server.runDueJobs(),
};

/** Operations that build deals are more frequent than the rest, whose weight is 1. */
const WEIGHTS = {
  createOffer: 10,
  acceptOffer: 4,
  joinWaitlist: 6,
  advanceClock: 3,
  counterOffer: 2,
  releaseReservation: 2,
  declineReservation: 3,
  reserveManually: 3,
  createReview: 2,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(OPERATIONS).map(name => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 })),
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  rowIndex: fc.nat(2 * USER_COUNT - 1),
  itemIndex: fc.nat(2),
});

async function listReachedStates() {
  const { rows } = await server.pool.query(`
    SELECT 'offer ' || status AS state FROM offers
    UNION SELECT 'source ' || source FROM reservations
    UNION SELECT 'outcome ' || outcome FROM reservations
    UNION SELECT 'review' FROM reviews`);
  return rows.map(row => row.state);
}

it(
  'keeps the deal invariants after each step of random operation sequences',
  { timeout: TIMEOUT_MS },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const market = await createMarket();
      for (const step of steps) {
        const response = await OPERATIONS[step.name](await resolveStep(market, step));

        expect(response?.status ?? 200).toBeLessThan(500);
        expect(await listViolatedDealInvariants(server.pool)).toEqual([]);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });

    // Guards against a generator whose steps are all refused.
    expect(await listReachedStates()).toEqual(
      expect.arrayContaining([
        ...['countered', 'accepted', 'declined', 'withdrawn', 'expired'].map(status => `offer ${status}`),
        ...['offer', 'manual', 'waitlist'].map(source => `source ${source}`),
        ...['completed', 'released', 'declined', 'lapsed'].map(outcome => `outcome ${outcome}`),
        'review',
      ]),
    );
  },
);

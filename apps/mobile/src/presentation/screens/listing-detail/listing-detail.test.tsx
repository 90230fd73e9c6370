import { screen } from '@testing-library/react-native';

import { stubChat } from '../../../../test/chat-stub';
import { buildListingDetail, buildReservation } from '../../../../test/deal-responses';
import { DETAIL_ROUTE, renderListingDetail } from '../../../../test/listing-stubs';
import { pressControl, renderApp } from '../../../../test/render-app';
import { expectLatestQuery } from '../../../../test/request-assertions';
import { buildListing, buildPage, buildPublicUser } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

describe('content', () => {
  const seller = buildPublicUser({
    verified: 'approved',
    ratingAvg: 4.9,
    ratingCount: 27,
    reliability: 'high',
  });

  it.each([
    ['the dinars that two decimals would lose', { priceDzd: 10_050 }, '10,050 DA'],
    ['the price of a swap-only listing as an estimate', { mode: 'swap' }, 'Estimated value'],
    ['the description', { description: 'Always in a case' }, 'Always in a case'],
    ['the condition', { condition: 'like_new' }, 'Like new'],
    ['the written swap wishes', { swapWishes: 'A guitar' }, 'A guitar'],
    ['the wish categories', { wishCategories: ['leisure'] }, 'Leisure'],
    ["the seller's review count", { seller }, '27 reviews'],
  ])('shows %s', async (_description, overrides, expectedText) => {
    renderListingDetail(server, overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['rating', /4\.9/],
    ['badge', /verified/i],
    ['reliability', 'High reliability'],
  ])("shows the seller's %s", async (_description, expectedLabel) => {
    renderListingDetail(server, { seller });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens a photo full screen', async () => {
    renderListingDetail(server, { photos: ['file:///a.jpg', 'file:///b.jpg'] });

    await pressControl('View full screen');

    expect(await screen.findByRole('tab', { name: 'Photo 1 of 2', selected: true })).toBeOnTheScreen();
  });

  it('says that a deleted listing is gone', async () => {
    server.stubRoute('GET /listings/10', new StubError(404, 'listing_not_found'));

    renderApp(server, { route: DETAIL_ROUTE });

    expect(await screen.findByText('This listing is gone')).toBeOnTheScreen();
  });
});

describe('footer', () => {
  const BUYER_ACTION_NAMES = ['Chat', 'Make offer', 'View offer', 'Join waiting list', 'See listings nearby'];
  const OWNER_ACTION_NAMES = ['Edit', 'Delete', 'Reserve for…', 'Mark sold', 'Republish'];

  it.each([
    ['an active listing', {}, ['Chat', 'Make offer']],
    ['a listing with a pending offer', { pendingOfferId: '40' }, ['Chat', 'View offer']],
    ['a reserved listing', { status: 'reserved' }, ['Chat', 'Make offer', 'Join waiting list']],
    ['an agreed deal', { status: 'reserved', reservation: buildReservation('buyer') }, ['Chat']],
    [
      'a waiting-list turn',
      { status: 'reserved', reservation: buildReservation('buyer', { source: 'waitlist' }) },
      ['Chat', 'Make offer'],
    ],
    ['a sold listing', { status: 'sold' }, ['See listings nearby']],
    ['an own active listing', { sellerId: '1' }, ['Edit', 'Delete', 'Reserve for…', 'Mark sold']],
    ['an own archived listing', { sellerId: '1', status: 'archived' }, ['Edit', 'Delete', 'Republish']],
  ])('shows the actions of %s', async (_description, overrides, expectedNames) => {
    renderListingDetail(server, overrides);

    await screen.findByText('iPhone 13 128 Go');

    const names = [...BUYER_ACTION_NAMES, ...OWNER_ACTION_NAMES].filter(name =>
      screen.queryByLabelText(name),
    );
    expect(names).toEqual(expectedNames);
  });

  it.each([
    ['Make offer', /^Sign in to .*offer/],
    ['Chat', /^Sign in to .*chat/],
    ['Join waiting list', /^Sign in to .*waiting list/],
  ])('asks a visitor to sign in before "%s"', async (name, expectedTitle) => {
    server.stubRoute('GET /listings/10', buildListingDetail({ status: 'reserved' }));
    renderApp(server, { route: DETAIL_ROUTE });

    await pressControl(name);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens the chat of a swap from one of its offered items', async () => {
    const reservation = buildReservation('seller', { listingId: '11', conversationId: '7', isSwap: true });
    stubChat(server).storeMessage({ body: 'See you at noon' });
    renderListingDetail(server, { status: 'reserved', reservation });

    await pressControl('Chat');

    expect(await screen.findByText(/See you at noon/)).toBeOnTheScreen();
  });
});

describe("the owner's actions", () => {
  function openOwnDetail(overrides = {}) {
    renderListingDetail(server, { sellerId: '1', ...overrides });
  }

  it('says why a reserved listing cannot be edited', async () => {
    openOwnDetail({ status: 'reserved' });

    await pressControl('Edit');

    expect(await screen.findByText(/Release the reservation first/)).toBeOnTheScreen();
  });

  it('warns that deleting a reserved listing counts as a cancelled deal', async () => {
    openOwnDetail({ status: 'reserved' });

    await pressControl('Delete');

    expect(await screen.findByText(/counts as a deal that you cancelled/)).toBeOnTheScreen();
  });

  it('deletes after confirmation', async () => {
    server.stubRoute('DELETE /listings/10', {});
    openOwnDetail();
    await pressControl('Delete');

    await pressControl('Delete listing');

    expect(await screen.findByText('Listing deleted')).toBeOnTheScreen();
  });

  it('leads the owner to the pending offers', async () => {
    openOwnDetail({ pendingOfferCount: 2 });

    await pressControl('2 pending offers');

    expect(await screen.findByRole('tab', { name: /^Offers/, selected: true })).toBeOnTheScreen();
  });

  it("opens the swap matches of the owner's listing", async () => {
    server.stubRoute('GET /me/listings', buildPage([buildListing({ sellerId: '1' })]));
    openOwnDetail();

    await pressControl('What can I get for this?');

    await expectLatestQuery(server, 'GET /swap-matches', { listingId: '10' });
  });
});

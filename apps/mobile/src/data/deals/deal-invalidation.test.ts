import { buildListingDetail } from '../../../test/deal-responses';
import { startStore } from '../../../test/start-store';
import { NO_RESPONSE, setUpStubServer, StubError } from '../../../test/stub-server';
import { createTestServices } from '../../../test/test-services';
import { listingsApi } from '../api/listings-api';
import { offersApi } from '../api/offers-api';
import { stopApp } from '../store/lifecycle-slice';

const { getListing } = listingsApi.endpoints;

const server = setUpStubServer();
let store;

beforeEach(async () => {
  store = await startStore(server, createTestServices());
  server.stubRoute('GET /listings/10', buildListingDetail());
  await store.dispatch(getListing.initiate('10', { subscribe: false }));
});
afterEach(() => void store.dispatch(stopApp()));

async function acceptOffer(result) {
  server.stubRoute('POST /offers/40/accept', result);
  await store.dispatch(offersApi.endpoints.closeOffer.initiate({ offerId: '40', action: 'accept' }));
}

function getCachedTitle() {
  return getListing.select('10')(store.getState()).data?.title;
}

it('evicts a cached listing when the server refuses a step of a deal', async () => {
  await acceptOffer(new StubError(409, 'listing_reserved'));

  expect(getCachedTitle()).toBeUndefined();
});

it('keeps a cached listing when a step of a deal gets no response', async () => {
  await acceptOffer(NO_RESPONSE);

  expect(getCachedTitle()).toBe('iPhone 13 128 Go');
});

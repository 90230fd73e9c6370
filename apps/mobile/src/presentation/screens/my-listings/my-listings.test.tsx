import { screen, waitFor } from '@testing-library/react-native';

import { formatTimeFromNow } from '../../../../test/deal-responses';
import { buildDraft, createServicesWithDrafts } from '../../../../test/listing-stubs';
import { pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount, buildListing, buildPage } from '../../../../test/response-factories';
import { setUpStubServer } from '../../../../test/stub-server';

const server = setUpStubServer();

function openMyListings(services?) {
  server.stubRoute('GET /me/listing-counts', { active: 1, reserved: 0, sold: 0, archived: 1 });
  server.stubRoute('GET /me/listings', ({ query }) =>
    buildPage([
      buildListing({
        sellerId: '1',
        title: `My ${query.status} item`,
        status: query.status,
        reservedUntil: query.status === 'reserved' ? formatTimeFromNow(5.5) : null,
        pendingOfferCount: 2,
      }),
    ]),
  );
  return renderApp(server, {
    account: buildAccount(),
    route: { name: 'MyListings', params: {} },
    services,
  });
}

it('counts the listings of each tab', async () => {
  openMyListings();

  await screen.findByRole('tab', { name: 'Active (1)' });

  expect(screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel)).toEqual([
    'Active (1)',
    'Reserved',
    'Sold',
    'Archived (1)',
  ]);
});

it('shows the time left of a reserved listing', async () => {
  openMyListings();

  await pressControl('Reserved', 'tab');

  expect(await screen.findByText('5 h left')).toBeOnTheScreen();
});

it('shows the pending offers of a listing', async () => {
  openMyListings();

  expect(await screen.findByText('2 offers')).toBeOnTheScreen();
});

it('updates the list after archiving', async () => {
  openMyListings();
  server.stubRoute('POST /listings/10/archive', () => server.stubRoute('GET /me/listings', buildPage()));

  await pressControl(/^Options for/);
  await pressControl('Archive');
  await pressControl('Archive listing');

  expect(await screen.findByText('No active listings')).toBeOnTheScreen();
});

it('republishes from the Archived tab', async () => {
  openMyListings();
  server.stubRoute('POST /listings/10/republish', {});

  await pressControl(/Archived/, 'tab');
  await pressControl(/^Options for .?My archived item/);
  await pressControl('Republish');

  expect(await screen.findByText('Your listing is live again')).toBeOnTheScreen();
});

it('lists the drafts above the listings', async () => {
  openMyListings(createServicesWithDrafts(buildDraft()));

  await screen.findByText('My active item');

  const titles = screen.getAllByText(/^(City bicycle|My active item)$/).map(title => title.props.children);
  expect(titles).toEqual(['City bicycle', 'My active item']);
});

it('says that deleting unsent changes keeps their listing', async () => {
  openMyListings(createServicesWithDrafts(buildDraft({ listingId: '10' })));

  await pressControl(/^Delete the draft/);

  expect(await screen.findByText(/The listing stays as it is/)).toBeOnTheScreen();
});

it("keeps a draft's confirmation open when the listings arrive", async () => {
  let resolvePage;
  const page = new Promise(resolve => (resolvePage = resolve));
  openMyListings(createServicesWithDrafts(buildDraft()));
  server.stubRoute('GET /me/listings', () => page);
  await pressControl(/^Delete the draft/);

  resolvePage(buildPage([buildListing()]));

  await screen.findByText('iPhone 13 128 Go', { includeHiddenElements: true });
  expect(screen.getByText('Delete this draft?')).toBeOnTheScreen();
});

it('deletes a draft after confirmation', async () => {
  const services = openMyListings(createServicesWithDrafts(buildDraft()));

  await pressControl(/^Delete the draft/);
  await pressControl('Delete draft');

  await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toEqual([]));
});

it('deletes the unsent changes of a deleted listing', async () => {
  const services = openMyListings(createServicesWithDrafts(buildDraft({ listingId: '10' })));
  server.stubRoute('DELETE /listings/10', {});

  await pressControl(/^Options for/);
  await pressControl('Delete');
  await pressControl('Delete listing');

  await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toEqual([]));
});

it("opens the detail offline from the list's copy", async () => {
  openMyListings();
  await screen.findByText(/^My active item/);
  server.dropAllRequests();

  await pressControl(/^My active item/);

  expect(await screen.findByText('Offline. These details may have changed.')).toBeOnTheScreen();
});

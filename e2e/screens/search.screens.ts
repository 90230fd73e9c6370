import { reserveListing, sellListing } from '@tebdila/server/test/deal-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing } from '../support/photos';
import { captureErrorAndLoading } from '../support/query-states';
import { captureScreen, failRequests, stallRequests } from '../support/screens';

const FAVOURITES_ROUTE = { name: 'Tabs', params: { screen: 'Favourites' } };

test('search', async ({ openPhone, server, t }) => {
  const seller = await createUser(server);
  await createSampleListing(seller, 'bicycle', { title: 'Vélo de ville comme neuf', mode: 'cash' });
  await createSampleListing(seller, 'shoes', { title: 'Baskets, état neuf' });
  await createSampleListing(seller, 'guitar', { title: 'Guitare, étui neuf', mode: 'swap' });
  await createSampleListing(seller, 'car', {
    title: 'SUV familial état neuf, toutes options, toit ouvrant, caméra de recul, cuir noir',
    priceDzd: 500_000_000,
  });
  const phone = await openPhone({ user: await createUser(server), route: { name: 'Search' } });

  async function submitQuery(query: string) {
    await phone.getByRole('textbox').fill(query);
    await phone.getByRole('textbox').press('Enter');
  }

  await submitQuery('ثلاجة');
  await phone.getByText(t('search.emptyTitle')).waitFor();
  await captureScreen(phone, 'no-results');

  await submitQuery('neuf');
  await getButton(phone, t('favourites.add')).first().click();
  await captureScreen(phone, 'results');

  await getButton(phone, t('search.clear')).click();
  await phone.getByText(t('search.recent')).waitFor();
  await captureScreen(phone, 'suggestions');

  await failRequests(phone, '/listings');
  await phone.getByRole('radio', { name: t('categories.sport') }).click();
  await getButton(phone, t('common.retry')).waitFor();
  await captureScreen(phone, 'search-error');

  await stallRequests(phone, '/listings');
  await getButton(phone, t('common.retry')).click();
  await getButton(phone, t('savedSearches.save')).click();
  await getButton(phone, t('savedSearches.saved')).waitFor();
  await captureScreen(phone, 'saved-while-loading');

  await phone.unrouteAll();
  await phone.context().setOffline(true);
  await submitQuery('frigo');
  await phone.getByText(t('states.offlineTitle')).waitFor();
  await captureScreen(phone, 'search-offline');
});

test('favourites', async ({ openPhone, server, t }) => {
  const [seller, buyer, user] = await Promise.all([
    createUser(server),
    createUser(server),
    createUser(server),
  ]);
  const phone = await openPhone({
    user,
    route: FAVOURITES_ROUTE,
    beforeLoad: page => failRequests(page, '/favourites'),
  });
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/favourites', 'favourites');
  await phone.getByText(t('favourites.emptyTitle')).waitFor();
  await captureScreen(phone, 'favourites-empty');

  await failRequests(phone, '/saved-searches');
  await phone.getByRole('tab', { name: t('favourites.tabs.searches') }).click();
  await captureErrorAndLoading(getButton(phone, t('common.retry')), '/saved-searches', 'saved-searches');
  await phone.getByText(t('savedSearches.emptyTitle')).waitFor();
  await captureScreen(phone, 'no-saved-searches');

  const listings = {};
  for (const name of ['laptop', 'guitar', 'camera', 'shoes', 'sofa', 'scooter']) {
    listings[name] = await createSampleListing(seller, name);
    await user.put(`/favourites/${listings[name].id}`);
  }
  await reserveListing(seller, buyer, listings.sofa);
  await sellListing(seller, buyer, listings.guitar);
  await seller.patch(`/listings/${listings.camera.id}`, { priceDzd: 15_000 });
  await user.post('/saved-searches', { lat: 36.75, lng: 3.06, radius: 25, q: 'iPhone 13' });
  await user.post('/saved-searches', {
    lat: 35.7,
    lng: -0.63,
    category: 'vehicles',
    mode: 'swap',
    max: 3_000_000,
  });
  await phone.reload();
  await phone.getByRole('tab', { name: t('tabs.favourites') }).click();
  await phone.getByText(t('favourites.priceDropped'), { exact: true }).waitFor();
  await captureScreen(phone, 'listings');

  await phone.getByRole('tab', { name: t('favourites.tabs.searches') }).click();
  await phone.getByText('iPhone 13').waitFor();
  await phone.context().setOffline(true);
  await getButton(phone, t('common.retry')).waitFor();
  await captureScreen(phone, 'saved-searches-offline');

  const visitorPhone = await openPhone({ route: FAVOURITES_ROUTE });
  await visitorPhone.getByText(t('favourites.signedOutTitle')).waitFor();
  await captureScreen(visitorPhone, 'favourites-signed-out');
});

import { createConversation } from '@tebdila/server/test/chat-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { dragTopCard } from '../support/deck';
import { getButton, test } from '../support/fixtures';
import { TRUSTED_SELLER } from '../support/members';
import { createSampleListing } from '../support/photos';
import { captureScreen, failRequests, stallRequests } from '../support/screens';

const LONGEST_TITLE = 'Appareil photo hybride avec deux objectifs, trois batteries, sacoche et sa boîte';
const MATCHES_ROUTE = { name: 'Tabs', params: { screen: 'Home', params: { tab: 'matches' } } };

// Reduced motion removes the tilt of a dragged card.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** The deck shows a lower `rank` first. */
function getPosition(rank: number) {
  return { lat: 36.75 - rank * 0.02, lng: 3.06 };
}

test('deck', async ({ openPhone, server, t }) => {
  const seller = await createUser(server, TRUSTED_SELLER);
  const newSeller = await createUser(server, { displayName: 'Mohamed El Amine Benabderrahmane' });
  await createSampleListing(seller, 'phone', { photoCount: 4, geo: getPosition(0) });
  await createSampleListing(seller, 'car', { photoCount: 3, geo: getPosition(1) });
  const extremeFields = { title: LONGEST_TITLE, priceDzd: 500_000_000, mode: 'swap', geo: getPosition(2) };
  const extremeListing = await createSampleListing(newSeller, 'camera', extremeFields);
  await createConversation(seller, extremeListing);
  await newSeller.post(`/listings/${extremeListing.id}/reservations`, { buyerId: seller.id });
  const phone = await openPhone({ user: await createUser(server, { displayName: 'Sara' }) });

  await getButton(phone, t('deck.nextPhoto')).click();
  await getButton(phone, t('deck.nextPhoto')).click();
  await captureScreen(phone, 'card');

  await dragTopCard(phone, 190);
  await captureScreen(phone, 'saving');
  await phone.mouse.up();
  await phone.getByRole('button', { name: 'Peugeot' }).waitFor();
  await captureScreen(phone, 'landscape-photo');

  await dragTopCard(phone, -190);
  await captureScreen(phone, 'hiding');
  await phone.mouse.up();
  await phone.getByRole('button', { name: LONGEST_TITLE }).waitFor();
  await phone.context().setOffline(true);
  await phone.getByText(t('common.offline')).waitFor();
  await captureScreen(phone, 'longest-content-offline');
  await phone.context().setOffline(false);
  await phone.getByText(t('common.offline')).waitFor({ state: 'hidden' });

  await getButton(phone, t('deck.hide')).click();
  await phone.getByText(t('feed.endTitle')).waitFor();
  await captureScreen(phone, 'end');

  await getButton(phone, t('filters.title')).click();
  await phone.getByRole('radio', { name: t('categories.phones') }).click();
  await phone.getByLabel(t('filters.bounds.min.label')).fill('2');
  await phone.getByLabel(t('filters.bounds.max.label')).fill('15');
  await captureScreen(phone, 'filters');

  await phone.getByLabel(t('filters.bounds.min.label')).fill('45000');
  await getButton(phone, t('filters.apply')).click();
  await phone.getByText(t('fieldErrors.price_range_inverted')).waitFor();
  await captureScreen(phone, 'filters-invalid');

  await getButton(phone, t('price.acceptSuggestion')).click();
  await getButton(phone, t('filters.apply')).click();
  await phone.getByText(t('feed.filteredTitle')).waitFor();
  await captureScreen(phone, 'filtered-empty');
});

test('deck states', async ({ openPhone, t }) => {
  const phone = await openPhone({ blockedPermissions: ['location'] });
  await phone.getByText(t('feed.emptyTitle')).waitFor();
  await captureScreen(phone, 'empty');

  await failRequests(phone, '/listings');
  await getButton(phone, t('feed.widenTo', { radius: t('distance.km', { distance: 50 }) })).click();
  await phone.getByText(t('states.errorTitle')).waitFor();
  await captureScreen(phone, 'error');

  await stallRequests(phone, '/listings');
  await getButton(phone, t('common.retry')).click();
  await phone.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'loading');

  await phone.getByRole('tab', { name: t('feed.tabs.matches') }).click();
  await captureScreen(phone, 'matches-signed-out');

  await phone.unrouteAll();
  await phone.context().setOffline(true);
  await phone.getByRole('tab', { name: t('feed.tabs.nearby') }).click();
  await phone.getByRole('button', { name: '50' }).first().click();
  await getButton(phone, t('location.useDevice')).click();
  await phone.getByText(t('location.denied')).waitFor();
  await captureScreen(phone, 'location-denied');

  await phone.getByRole('radio', { name: '02' }).click();
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getByText(t('states.offlineTitle')).waitFor();
  await captureScreen(phone, 'offline-without-cards');
});

test('swap matches', async ({ openPhone, server, t }) => {
  const seller = await createUser(server, TRUSTED_SELLER);
  const user = await createUser(server, { displayName: 'Sara' });
  await createSampleListing(seller, 'phone', { photoCount: 4, swapWishes: 'Un MacBook' });
  const phone = await openPhone({ user, route: MATCHES_ROUTE });
  await phone.getByText(t('matches.noItemsTitle')).waitFor();
  await captureScreen(phone, 'nothing-to-swap');

  await createSampleListing(user, 'laptop', { wishCategories: ['phones'] });
  await createSampleListing(user, 'sofa');
  await phone.reload();
  await phone.getByRole('tab', { name: t('feed.tabs.matches') }).click();
  await getButton(phone, t('matches.offer')).waitFor();
  await captureScreen(phone, 'mutual');

  await getButton(phone, t('filters.title')).click();
  await phone.getByRole('radio', { name: 'Canapé' }).click();
  await captureScreen(phone, 'item-filter');

  await getButton(phone, t('matches.apply')).click();
  await phone.getByText(t('matches.emptyTitle')).waitFor();
  await captureScreen(phone, 'no-match');
});

import { buildListingDetail } from './deal-responses';
import { renderApp } from './render-app';
import { buildAccount } from './response-factories';
import { createTestServices } from './test-services';

export const DETAIL_ROUTE = { name: 'ListingDetail', params: { listingId: '10' } };

/** Opens listing 10 as user 1. `overrides` are fields of the listing. */
export function renderListingDetail(server, overrides = {}) {
  server.stubRoute('GET /listings/10', buildListingDetail(overrides));
  return renderApp(server, { account: buildAccount(), route: DETAIL_ROUTE });
}

/** A valid draft of user 1, with the photos a.jpg and b.jpg. */
export function buildDraft({ values = {}, ...overrides } = {}) {
  return {
    id: 'draft-1',
    userId: '1',
    listingId: null,
    status: 'editing',
    error: null,
    uploadedUrls: {},
    wasReopened: false,
    values: {
      photos: [{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }],
      title: 'City bicycle',
      category: 'sport',
      condition: 'good',
      description: '',
      mode: 'both',
      price: '4.5',
      swapWishes: '',
      wishCategories: [],
      location: { geo: { lat: 36.75, lng: 3.06 }, wilaya: 16 },
      ...values,
    },
    ...overrides,
  };
}

/** Returns services whose storage holds `drafts` and their files. */
export function createServicesWithDrafts(...drafts: ReturnType<typeof buildDraft>[]) {
  const services = createTestServices();
  services.keyValueStorage.values.set(
    'tebdila.drafts',
    JSON.stringify({ items: drafts, uploadProgress: null, publications: [] }),
  );
  for (const photo of drafts.flatMap(draft => draft.values.photos)) {
    services.fileStorage.fileNames.add(photo.fileName);
  }
  return services;
}

/** Opens the listing form as user 1. */
export function renderListingForm(server, params = {}, services = createTestServices()) {
  return renderApp(server, { account: buildAccount(), route: { name: 'ListingForm', params }, services });
}

/** Opens the form of a stored draft. `overrides` are those of `buildDraft`. */
export function renderDraft(server, overrides = {}) {
  return renderListingForm(server, { draftId: 'draft-1' }, createServicesWithDrafts(buildDraft(overrides)));
}

/** Uploads succeed with `/media/<file name>`, and publishing or editing returns listing 10. */
export function stubPublishingRoutes(server) {
  server.stubRoute('GET /health', {});
  server.stubRoute('POST /media', request => ({ url: `/media/${request.body}` }));
  server.stubRoute('POST /listings', buildListingDetail());
  server.stubRoute('PATCH /listings/10', buildListingDetail());
}

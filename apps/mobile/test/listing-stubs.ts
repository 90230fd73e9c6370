import { buildListing } from './response-factories';
import { createTestServices } from './test-services';

export function buildListingDetail(overrides = {}) {
  const dealState = {
    reservedFor: null,
    reservationId: null,
    waitlist: [],
    waitlistCount: 0,
    waitlistPosition: null,
  };
  return buildListing({ ...dealState, isFavourite: false, ...overrides });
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

/** Uploads succeed with `/media/<file name>`, and publishing or editing returns listing 10. */
export function stubPublishingRoutes(server) {
  server.stubRoute('GET /health', {});
  server.stubRoute('POST /media', request => ({ url: `/media/${request.body}` }));
  server.stubRoute('POST /listings', buildListingDetail());
  server.stubRoute('PATCH /listings/10', buildListingDetail());
}

import type { ROUTE_TARGETS } from './route-targets';

/** The callers run in this order against one target, so a refused request is shown to have changed nothing. */
export const CALLERS = ['visitor', 'suspended', 'unrelated', 'reviewer', 'owner'] as const;

export type RouteRow = [route: string, target: keyof typeof ROUTE_TARGETS, expectedStatuses: number[]];

/** `expectedStatuses` has one entry for each of `CALLERS`. */
export const ROUTE_TABLE: RouteRow[] = [
  // Operations and web pages
  ['GET /health', 'none', [200, 200, 200, 200, 200]],
  ['GET /openapi.json', 'none', [200, 200, 200, 200, 200]],
  ['GET /support', 'none', [200, 200, 200, 200, 200]],
  ['GET /terms', 'none', [200, 200, 200, 200, 200]],
  ['GET /privacy', 'none', [200, 200, 200, 200, 200]],
  ['GET /delete-account', 'none', [200, 200, 200, 200, 200]],
  ['POST /delete-account', 'none', [200, 200, 200, 200, 200]],
  ['POST /delete-account/confirm', 'none', [200, 200, 200, 200, 200]],
  ['GET /l/:id', 'listing', [200, 200, 200, 200, 200]],

  // Accounts
  ['POST /auth/sms/request', 'none', [200, 200, 200, 200, 200]],
  ['POST /auth/sms/verify', 'none', [200, 200, 200, 200, 200]],
  ['POST /auth/sms/register', 'none', [201, 201, 201, 201, 201]],
  ['POST /auth/register', 'none', [201, 201, 201, 201, 201]],
  ['POST /auth/login', 'none', [200, 200, 200, 200, 200]],
  ['POST /auth/password/request', 'none', [200, 200, 200, 200, 200]],
  ['POST /auth/password/reset', 'none', [200, 200, 200, 200, 200]],
  ['POST /auth/email/request', 'none', [401, 403, 200, 200, 200]],
  ['POST /auth/email/verify', 'none', [401, 403, 200, 200, 200]],
  ['POST /auth/logout', 'none', [401, 200, 200, 200, 200]],
  ['GET /me', 'none', [401, 200, 200, 200, 200]],
  ['PATCH /me', 'none', [401, 403, 200, 200, 200]],
  ['DELETE /me', 'none', [401, 204, 204, 204, 204]],
  ['PUT /me/push-token', 'none', [401, 200, 200, 200, 200]],
  ['GET /users/:id', 'reviewedOwner', [200, 200, 200, 200, 200]],
  ['GET /users/:id/listings', 'reviewedOwner', [200, 200, 200, 200, 200]],
  ['GET /users/:id/reviews', 'reviewedOwner', [200, 200, 200, 200, 200]],
  ['GET /notifications', 'receivedOffer', [401, 200, 200, 200, 200]],
  ['GET /notifications/unread-count', 'none', [401, 200, 200, 200, 200]],
  ['POST /notifications/read', 'none', [401, 200, 200, 200, 200]],

  // Media and listings
  ['POST /media', 'none', [401, 403, 201, 201, 201]],
  ['GET /media/:key', 'photo', [200, 200, 200, 200, 200]],
  ['GET /identity-images/:key', 'identityImage', [401, 403, 403, 200, 200]],
  ['GET /listings', 'listing', [200, 200, 200, 200, 200]],
  ['POST /listings', 'none', [401, 403, 201, 201, 201]],
  ['GET /listings/:id', 'waitlistEntry', [200, 200, 200, 200, 200]],
  ['GET /listings/:id/similar', 'listing', [200, 200, 200, 200, 200]],
  ['PATCH /listings/:id', 'listing', [401, 403, 403, 403, 200]],
  ['DELETE /listings/:id', 'listing', [401, 403, 403, 403, 204]],
  ['POST /listings/:id/archive', 'listing', [401, 403, 403, 403, 200]],
  ['POST /listings/:id/republish', 'archivedListing', [401, 403, 403, 403, 200]],
  ['GET /me/listings', 'reservedListing', [401, 200, 200, 200, 200]],
  ['GET /me/listing-counts', 'none', [401, 200, 200, 200, 200]],

  // Browsing
  ['GET /favourites', 'none', [401, 200, 200, 200, 200]],
  ['PUT /favourites/:listingId', 'partnerListing', [401, 403, 200, 200, 200]],
  ['DELETE /favourites/:listingId', 'partnerListing', [401, 403, 204, 204, 204]],
  ['PUT /hides/:listingId', 'partnerListing', [401, 403, 200, 200, 200]],
  ['DELETE /hides/:listingId', 'partnerListing', [401, 403, 204, 204, 204]],
  ['DELETE /hides', 'none', [401, 403, 204, 204, 204]],
  ['GET /swap-matches', 'listing', [401, 200, 200, 200, 200]],
  ['GET /saved-searches', 'savedSearch', [401, 200, 200, 200, 200]],
  ['POST /saved-searches', 'none', [401, 403, 201, 201, 201]],
  // Idempotent, and scoped to the caller's own searches.
  ['DELETE /saved-searches/:id', 'savedSearch', [401, 403, 204, 204, 204]],

  // Chat
  ['POST /conversations', 'partnerListing', [401, 403, 201, 201, 201]],
  ['GET /conversations', 'conversation', [401, 200, 200, 200, 200]],
  ['GET /conversations/unread-count', 'none', [401, 200, 200, 200, 200]],
  ['GET /conversations/:id', 'conversation', [401, 404, 404, 404, 200]],
  ['GET /conversations/:id/messages', 'conversation', [401, 404, 404, 404, 200]],
  ['POST /meetings', 'conversation', [401, 403, 404, 404, 201]],
  ['GET /meetings/:id', 'receivedMeeting', [401, 404, 404, 404, 200]],
  ['POST /meetings/:id/accept', 'receivedMeeting', [401, 403, 404, 404, 200]],
  ['POST /meetings/:id/decline', 'receivedMeeting', [401, 403, 404, 404, 200]],
  ['POST /meetings/:id/cancel', 'receivedMeeting', [401, 403, 404, 404, 200]],

  // Deals
  ['POST /offers', 'partnerListing', [401, 403, 201, 201, 201]],
  ['GET /offers', 'receivedOffer', [401, 200, 200, 200, 200]],
  ['GET /offers/:id', 'receivedOffer', [401, 404, 404, 404, 200]],
  ['GET /offers/:id/history', 'receivedOffer', [401, 404, 404, 404, 200]],
  ['POST /offers/:id/counter', 'receivedOffer', [401, 403, 404, 404, 201]],
  ['POST /offers/:id/accept', 'receivedOffer', [401, 403, 404, 404, 200]],
  ['POST /offers/:id/decline', 'receivedOffer', [401, 403, 404, 404, 200]],
  ['POST /offers/:id/withdraw', 'sentOffer', [401, 403, 404, 404, 200]],
  ['GET /listings/:id/buyers', 'discussedListing', [401, 403, 403, 403, 200]],
  ['POST /listings/:id/reservations', 'discussedListing', [401, 403, 403, 403, 201]],
  ['GET /reservations', 'reservation', [401, 200, 200, 200, 200]],
  ['GET /reservations/:id', 'reservation', [401, 404, 404, 404, 200]],
  ['POST /reservations/:id/release', 'reservation', [401, 403, 404, 404, 200]],
  ['POST /reservations/:id/decline', 'heldReservation', [401, 403, 404, 404, 200]],
  ['POST /reservations/:id/complete', 'reservation', [401, 403, 404, 404, 200]],
  ['POST /listings/:id/waitlist', 'reservedListing', [401, 403, 201, 201, 403]],
  ['GET /listings/:id/waitlist', 'waitlistEntry', [401, 403, 403, 403, 200]],
  ['DELETE /listings/:id/waitlist/:userId', 'waitlistEntry', [401, 403, 403, 403, 204]],
  ['GET /me/waitlists', 'none', [401, 200, 200, 200, 200]],
  ['POST /reviews', 'sale', [401, 403, 403, 403, 201]],

  // Safety
  ['GET /blocks', 'none', [401, 200, 200, 200, 200]],
  ['PUT /blocks/:userId', 'partner', [401, 403, 200, 200, 200]],
  ['DELETE /blocks/:userId', 'partner', [401, 403, 204, 204, 204]],
  ['POST /verifications', 'none', [401, 403, 201, 201, 201]],
  ['GET /me/verification', 'verification', [401, 200, 200, 200, 200]],
  ['GET /verifications', 'verification', [401, 403, 403, 200, 403]],
  ['POST /verifications/:id/approve', 'verification', [401, 403, 403, 200, 403]],
  ['POST /verifications/:id/reject', 'verification', [401, 403, 403, 200, 403]],
  ['POST /reports', 'receivedMessage', [401, 403, 404, 404, 201]],
  ['GET /reports', 'report', [401, 403, 403, 200, 403]],
  ['POST /reports/:id/resolve', 'report', [401, 403, 403, 200, 403]],
  ['DELETE /users/:id/suspension', 'owner', [401, 403, 403, 204, 403]],
];

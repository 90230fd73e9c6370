import { accountDeletionModule } from './account-deletion/account-deletion-module';
import { authModule } from './auth/auth-module';
import { blocksModule } from './blocks/blocks-module';
import { chatModule } from './chat/chat-module';
import { favouritesModule } from './favourites/favourites-module';
import type { FeatureModule } from './feature-module';
import { feedModule } from './feed/feed-module';
import { healthModule } from './health/health-module';
import { hidesModule } from './hides/hides-module';
import { listingPageModule } from './listing-page/listing-page-module';
import { listingsModule } from './listings/listings-module';
import { matchingModule } from './matching/matching-module';
import { mediaModule } from './media/media-module';
import { meetingsModule } from './meetings/meetings-module';
import { notificationsModule } from './notifications/notifications-module';
import { offersModule } from './offers/offers-module';
import { pagesModule } from './pages/pages-module';
import { reportsModule } from './reports/reports-module';
import { reservationsModule } from './reservations/reservations-module';
import { reviewsModule } from './reviews/reviews-module';
import { savedSearchesModule } from './saved-searches/saved-searches-module';
import { usersModule } from './users/users-module';
import { verificationsModule } from './verifications/verifications-module';
import { waitlistModule } from './waitlist/waitlist-module';

export const FEATURE_MODULES: FeatureModule[] = [
  accountDeletionModule,
  authModule,
  blocksModule,
  chatModule,
  favouritesModule,
  feedModule,
  healthModule,
  hidesModule,
  listingPageModule,
  listingsModule,
  matchingModule,
  mediaModule,
  meetingsModule,
  notificationsModule,
  offersModule,
  pagesModule,
  reportsModule,
  reservationsModule,
  reviewsModule,
  savedSearchesModule,
  usersModule,
  verificationsModule,
  waitlistModule,
];

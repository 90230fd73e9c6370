import type { FeatureModule } from '../feature-module';
import { registerListingPageRoutes } from './listing-page-routes';

export const listingPageModule: FeatureModule = { registerRoutes: registerListingPageRoutes };

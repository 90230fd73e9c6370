import type { FeatureModule } from '../feature-module';
import { registerListingRoutes } from './listing-routes';

export const listingsModule: FeatureModule = { registerRoutes: registerListingRoutes };

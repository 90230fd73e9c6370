import type { FeatureModule } from '../feature-module';
import { registerOfferRoutes } from './offer-routes';

export const offersModule: FeatureModule = { registerRoutes: registerOfferRoutes };

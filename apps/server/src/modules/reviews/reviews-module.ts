import type { FeatureModule } from '../feature-module';
import { registerReviewRoutes } from './review-routes';

export const reviewsModule: FeatureModule = { registerRoutes: registerReviewRoutes };

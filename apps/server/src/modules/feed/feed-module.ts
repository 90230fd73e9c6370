import type { FeatureModule } from '../feature-module';
import { registerFeedRoutes } from './feed-routes';

export const feedModule: FeatureModule = { registerRoutes: registerFeedRoutes };

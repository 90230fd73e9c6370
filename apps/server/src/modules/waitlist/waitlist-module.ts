import type { FeatureModule } from '../feature-module';
import { registerWaitlistRoutes } from './waitlist-routes';

export const waitlistModule: FeatureModule = { registerRoutes: registerWaitlistRoutes };

import type { FeatureModule } from '../feature-module';
import { registerUserRoutes } from './user-routes';

export const usersModule: FeatureModule = { registerRoutes: registerUserRoutes };

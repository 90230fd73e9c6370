import type { FeatureModule } from '../feature-module';
import { registerHealthRoutes } from './health-routes';

export const healthModule: FeatureModule = { registerRoutes: registerHealthRoutes };

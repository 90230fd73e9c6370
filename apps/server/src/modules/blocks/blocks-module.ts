import type { FeatureModule } from '../feature-module';
import { registerBlockRoutes } from './block-routes';

export const blocksModule: FeatureModule = { registerRoutes: registerBlockRoutes };

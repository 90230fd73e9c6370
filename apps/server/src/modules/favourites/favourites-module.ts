import type { FeatureModule } from '../feature-module';
import { registerFavouriteRoutes } from './favourite-routes';

export const favouritesModule: FeatureModule = { registerRoutes: registerFavouriteRoutes };

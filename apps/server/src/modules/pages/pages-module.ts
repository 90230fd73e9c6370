import type { FeatureModule } from '../feature-module';
import { registerPageRoutes } from './page-routes';

export const pagesModule: FeatureModule = { registerRoutes: registerPageRoutes };

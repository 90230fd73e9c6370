import type { FeatureModule } from '../feature-module';
import { deleteExpiredHides } from './hide-queries';
import { registerHideRoutes } from './hide-routes';

export const hidesModule: FeatureModule = {
  registerRoutes: registerHideRoutes,
  jobHandlers: [{ name: 'delete_expired_hides', schedule: '10 * * * *', runJob: deleteExpiredHides }],
};

import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { repeatErasure, repeatErasureJob } from './account-deletion-operations';
import { registerAccountDeletionRoutes } from './account-deletion-routes';

export const accountDeletionModule: FeatureModule = {
  registerRoutes: registerAccountDeletionRoutes,
  jobHandlers: [createJobHandler(repeatErasureJob, repeatErasure)],
};

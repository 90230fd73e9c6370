import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { matchSavedSearches } from './saved-search-alerts';
import { savedSearchAlertJob, savedSearchMatchingJob } from './saved-search-jobs';
import { registerSavedSearchRoutes } from './saved-search-routes';

export const savedSearchesModule: FeatureModule = {
  registerRoutes: registerSavedSearchRoutes,
  jobHandlers: [
    createJobHandler(savedSearchMatchingJob, matchSavedSearches),
    createJobHandler(savedSearchAlertJob, matchSavedSearches),
  ],
};

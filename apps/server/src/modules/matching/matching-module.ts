import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { checkKeywordDictionary, refreshKeywords } from './keyword-refresh';
import {
  favouriteMatchAlertJob,
  keywordRefreshJob,
  listingMatchAlertsJob,
  priceDropAlertsJob,
} from './matching-jobs';
import { sendPriceDropAlerts } from './price-drop-alerts';
import { sendFavouriteMatchAlert, sendListingMatchAlerts } from './swap-match-alerts';
import { registerSwapMatchRoutes } from './swap-match-routes';

export const matchingModule: FeatureModule = {
  registerRoutes: registerSwapMatchRoutes,
  jobHandlers: [
    createJobHandler(listingMatchAlertsJob, sendListingMatchAlerts),
    createJobHandler(favouriteMatchAlertJob, sendFavouriteMatchAlert),
    createJobHandler(priceDropAlertsJob, sendPriceDropAlerts),
    createJobHandler(keywordRefreshJob, refreshKeywords),
    { name: 'check_keyword_dictionary', schedule: '*/5 * * * *', runJob: checkKeywordDictionary },
  ],
};

import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { dealDeadlineJob } from './deadline-job';
import { applyDealDeadlines, sweepDealDeadlines } from './deal-deadlines';
import { registerReservationRoutes } from './reservation-routes';

export const reservationsModule: FeatureModule = {
  registerRoutes: registerReservationRoutes,
  jobHandlers: [
    createJobHandler(dealDeadlineJob, applyDealDeadlines),
    { name: 'sweep_deal_deadlines', schedule: '* * * * *', runJob: sweepDealDeadlines },
  ],
};

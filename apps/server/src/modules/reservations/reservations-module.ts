import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { DEAL_DEADLINE_JOB } from './deadline-job';
import { applyDealDeadlines, sweepDealDeadlines } from './deal-deadlines';
import { registerReservationRoutes } from './reservation-routes';

export const reservationsModule: FeatureModule = {
  registerRoutes: registerReservationRoutes,
  jobHandlers: [
    createJobHandler(DEAL_DEADLINE_JOB, applyDealDeadlines),
    { name: 'sweep_deal_deadlines', schedule: '* * * * *', runJob: sweepDealDeadlines },
  ],
};

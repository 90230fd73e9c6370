import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { registerReportRoutes } from './report-routes';
import { enforceSuspension, enforceSuspensionJob } from './suspension-operations';

export const reportsModule: FeatureModule = {
  registerRoutes: registerReportRoutes,
  jobHandlers: [createJobHandler(enforceSuspensionJob, enforceSuspension)],
};

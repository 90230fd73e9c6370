import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { registerAuthRoutes } from './auth-routes';
import { deliverCode, deliverCodeJob } from './code-delivery';
import { deleteExpiredCodes } from './code-queries';
import { deleteExpiredRegistrationTokens } from './registration-token-queries';
import { revokeExpiredSessions } from './session-operations';

export const authModule: FeatureModule = {
  registerRoutes: registerAuthRoutes,
  jobHandlers: [
    createJobHandler(deliverCodeJob, deliverCode),
    { name: 'delete_expired_codes', schedule: '*/10 * * * *', runJob: deleteExpiredCodes },
    {
      name: 'delete_expired_registration_tokens',
      schedule: '*/10 * * * *',
      runJob: deleteExpiredRegistrationTokens,
    },
    { name: 'revoke_expired_sessions', schedule: '7 * * * *', runJob: revokeExpiredSessions },
  ],
};

import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { deliverFallback, deliverFallbackJob, deliverPush, deliverPushJob } from './notification-delivery';
import { deleteExpiredNotifications } from './notification-operations';
import { registerNotificationRoutes } from './notification-routes';

export const notificationsModule: FeatureModule = {
  registerRoutes: registerNotificationRoutes,
  jobHandlers: [
    createJobHandler(deliverPushJob, deliverPush),
    createJobHandler(deliverFallbackJob, deliverFallback),
    { name: 'delete_expired_notifications', schedule: '37 * * * *', runJob: deleteExpiredNotifications },
  ],
};

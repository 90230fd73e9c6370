import type { FeatureModule } from '../feature-module';
import { meetingReminderHandler } from './meeting-reminders';
import { registerMeetingRoutes } from './meeting-routes';

export const meetingsModule: FeatureModule = {
  registerRoutes: registerMeetingRoutes,
  jobHandlers: [meetingReminderHandler],
};

import { createJobHandler } from '../../jobs/job-queue';
import type { FeatureModule } from '../feature-module';
import { registerChatSocketHandlers } from './chat-socket-handlers';
import { registerConversationRoutes } from './conversation-routes';
import { collectReplySamples, refreshAverageReplyTimes, replyTimeRefreshJob } from './reply-time-operations';

export const chatModule: FeatureModule = {
  registerRoutes: registerConversationRoutes,
  registerSocketHandlers: registerChatSocketHandlers,
  jobHandlers: [
    { name: 'collect_reply_samples', schedule: '* * * * *', runJob: collectReplySamples },
    { ...createJobHandler(replyTimeRefreshJob, refreshAverageReplyTimes), schedule: '40 2 * * *' },
  ],
};

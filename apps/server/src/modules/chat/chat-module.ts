import type { FeatureModule } from '../feature-module';
import { registerChatSocketHandlers } from './chat-socket-handlers';
import { registerConversationRoutes } from './conversation-routes';
import { collectReplySamples, refreshAverageReplyTimes } from './reply-time-operations';

export const chatModule: FeatureModule = {
  registerRoutes: registerConversationRoutes,
  registerSocketHandlers: registerChatSocketHandlers,
  jobHandlers: [
    { name: 'collect_reply_samples', schedule: '* * * * *', runJob: collectReplySamples },
    { name: 'refresh_average_reply_times', schedule: '40 2 * * *', runJob: refreshAverageReplyTimes },
  ],
};

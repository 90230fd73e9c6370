import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '../device-services';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
} as const;

export const haptics: HapticsService = {
  triggerFeedback: type => trigger(FEEDBACK_TYPES[type]),
};

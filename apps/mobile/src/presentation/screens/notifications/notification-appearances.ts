import type { NotificationType } from '@tebdila/domain/schemas/notification';

import type { IconName } from '../../components/base/Icon';
import type { Tone } from '../../theme/colors';

export const NOTIFICATION_APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  offer_received: { icon: 'tag', tone: 'primary' },
  offer_countered: { icon: 'arrow-left-right', tone: 'primary' },
  offer_accepted: { icon: 'check', tone: 'success' },
  offer_declined: { icon: 'x', tone: 'danger' },
  offer_withdrawn: { icon: 'undo-2', tone: 'neutral' },
  offer_expired: { icon: 'timer-off', tone: 'neutral' },
  reservation_created: { icon: 'bookmark-check', tone: 'success' },
  reservation_released: { icon: 'bookmark-x', tone: 'danger' },
  reservation_declined: { icon: 'bookmark-x', tone: 'danger' },
  reservation_lapsed: { icon: 'timer-off', tone: 'neutral' },
  reservation_cancelled: { icon: 'bookmark-x', tone: 'danger' },
  reservation_reminder: { icon: 'alarm-clock', tone: 'warning' },
  waitlist_turn: { icon: 'hourglass', tone: 'success' },
  waitlist_closed: { icon: 'hourglass', tone: 'neutral' },
  deal_completed: { icon: 'handshake', tone: 'success' },
  review_received: { icon: 'star', tone: 'warning' },
  message: { icon: 'message-circle', tone: 'primary' },
  meeting_proposed: { icon: 'calendar', tone: 'primary' },
  meeting_accepted: { icon: 'calendar-check', tone: 'success' },
  meeting_declined: { icon: 'calendar-x', tone: 'danger' },
  meeting_cancelled: { icon: 'calendar-x', tone: 'danger' },
  meeting_reminder: { icon: 'calendar-clock', tone: 'warning' },
  verification_approved: { icon: 'badge-check', tone: 'success' },
  verification_rejected: { icon: 'badge-alert', tone: 'danger' },
  listing_removed: { icon: 'shield-alert', tone: 'danger' },
  swap_match: { icon: 'repeat-2', tone: 'success' },
  saved_search: { icon: 'search', tone: 'warning' },
  price_drop: { icon: 'trending-down', tone: 'success' },
};

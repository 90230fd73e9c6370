import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { Message } from '@tebdila/domain/schemas/message';

const REPLY_KEYS = {
  buyer: ['isAvailable', 'lastPrice', 'seeFirst', 'morePhotos'],
  seller: ['available', 'makeOffer', 'fixedPrice', 'whenFree'],
  buyerAfterOffer: ['lastPrice', 'seeFirst', 'morePhotos'],
  sellerAfterOffer: ['fixedPrice', 'whenFree'],
  reserved: ['whenFree', 'onMyWay', 'arrived'],
  completed: ['thanks'],
} as const;

const RESERVATION_START_CODES = new Set(['offer_accepted', 'reservation_created', 'waitlist_promoted']);
/** These events leave a reservation as it is. */
const OFFER_END_CODES = new Set(['offer_declined', 'offer_withdrawn', 'offer_expired']);

interface NextSteps {
  hasOfferShortcut: boolean;
  hasMeetingShortcut: boolean;
  replyKeys: readonly (typeof REPLY_KEYS)[keyof typeof REPLY_KEYS][number][];
}

/** The thread's latest reservation event tells whether a reserved or sold `listing` went to this chat's buyer. */
export function suggestNextSteps(listing: ListingSummary, thread: Message[], userId: string): NextSteps {
  const role = listing.sellerId === userId ? 'seller' : 'buyer';
  const hasMessages = thread.length > 0;
  const hasOffer = thread.some(message => message.type === 'offer');
  const shortcuts = {
    hasOfferShortcut: role === 'buyer' && hasMessages && !hasOffer,
    hasMeetingShortcut: hasMessages,
  };
  if (listing.status === 'active') {
    return { ...shortcuts, replyKeys: hasOffer ? REPLY_KEYS[`${role}AfterOffer`] : REPLY_KEYS[role] };
  }

  const eventCodes = thread.flatMap(message => message.payload?.code ?? []);
  const latestCode = eventCodes.filter(code => !OFFER_END_CODES.has(code)).at(-1) ?? '';
  if (RESERVATION_START_CODES.has(latestCode)) {
    return { ...shortcuts, replyKeys: REPLY_KEYS.reserved };
  }
  const replyKeys = latestCode === 'deal_completed' ? REPLY_KEYS.completed : [];
  return { hasOfferShortcut: false, hasMeetingShortcut: false, replyKeys };
}

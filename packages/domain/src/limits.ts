// Money
export const DZD_PER_MILLION = 10_000;
export const MIN_PRICE_DZD = 100;
export const MAX_PRICE_DZD = 500_000_000;

// Listings
export const MIN_TITLE_LENGTH = 5;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_SWAP_WISHES_LENGTH = 300;
export const MAX_WISH_CATEGORIES = 5;
export const MAX_LISTING_PHOTOS = 8;

// Feed and search
export const PAGE_SIZE = 20;
export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100] as const;
export const DEFAULT_RADIUS_KM = 25;
export const HIDE_TTL_DAYS = 30;
export const MAX_QUERY_LENGTH = 100;
export const MAX_SAVED_SEARCHES = 20;
export const SAVED_SEARCH_ALERT_INTERVAL_HOURS = 1;
export const MAX_SWAP_VALUE_RATIO = 5;

// Media
export const LISTING_PHOTO_LONG_EDGE_PX = 1600;
export const CHAT_PHOTO_LONG_EDGE_PX = 1024;
export const PHOTO_JPEG_QUALITY = 0.7;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_VOICE_BYTES = 5 * 1024 * 1024;
export const MAX_VOICE_DURATION_SEC = 120;
export const UNREFERENCED_MEDIA_TTL_DAYS = 7;

// Offers and reservations
export const MAX_OFFERED_LISTINGS = 3;
export const OFFER_TTL_HOURS = 72;
export const RESERVATION_TTL_HOURS = 72;
export const WAITLIST_RESERVATION_TTL_HOURS = 24;
export const MAX_WAITLIST_SIZE = 20;

// Reputation
export const MAX_REVIEW_STARS = 5;
export const MAX_REVIEW_COMMENT_LENGTH = 500;
export const REVIEW_WINDOW_DAYS = 30;
export const MIN_DEALS_FOR_RELIABILITY = 3;
export const HIGH_RELIABILITY_COMPLETION_RATE = 0.9;
export const MEDIUM_RELIABILITY_COMPLETION_RATE = 0.7;
export const HIGH_RELIABILITY_REPLY_MINUTES = 120;
export const REPLY_SAMPLE_COUNT = 50;
export const MAX_REPLY_SAMPLE_HOURS = 24;

// Chat and notifications
export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;
export const MAX_MEETING_PLACE_LENGTH = 120;
export const NOTIFICATION_FALLBACK_DELAY_MINUTES = 10;
export const RESERVATION_REMINDER_HOURS = 12;
export const MEETING_REMINDER_HOURS = 1;

// Accounts
export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const SESSION_IDLE_TTL_DAYS = 90;

// Moderation
export const IDENTITY_IMAGE_TTL_DAYS = 30;
export const MAX_REASON_LENGTH = 500;

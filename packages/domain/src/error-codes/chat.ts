export const CHAT_ERROR_STATUSES = {
  conversation_not_found: 404,
  conversation_read_only: 403,
  conversation_with_self: 400,
  meeting_not_found: 404,
  meeting_closed: 409,
  meeting_in_past: 400,
} as const;

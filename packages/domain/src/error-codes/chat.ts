export const CHAT_ERROR_STATUSES = {
  conversation_not_found: 404,
  conversation_read_only: 403,
} as const;

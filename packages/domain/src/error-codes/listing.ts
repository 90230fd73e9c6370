export const LISTING_ERROR_STATUSES = {
  listing_not_found: 404,
  listing_not_editable: 409,
  listing_not_archivable: 409,
  listing_not_archived: 409,
  media_not_owned: 400,
  photo_corrupt: 400,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  voice_corrupt: 400,
  voice_too_long: 400,
  voice_too_large: 413,
  voice_not_aac: 415,
} as const;

import { snapToCell } from '@tebdila/domain/geo';
import { UNLIMITED_RADIUS_KM, type Circle } from '@tebdila/domain/geo-bounds';
import type { SearchCriteria } from '@tebdila/domain/schemas/feed';
import type { TextQuery } from '@tebdila/domain/search/text-query';

/** The sort key of a listing in the feed: nearest first, then newest, then highest id. */
export interface FeedPosition {
  distanceKm: number;
  createdAt: Date;
  id: string;
}

export interface FeedSearch extends Pick<SearchCriteria, 'category' | 'mode' | 'min' | 'max'> {
  area: Circle;
  textQuery?: TextQuery;
  /** Null for a visitor. */
  viewerId: string | null;
  includeSaved: boolean;
  after?: FeedPosition;
  limit: number;
}

export function buildSearchArea({
  lat,
  lng,
  radius,
}: Pick<SearchCriteria, 'lat' | 'lng' | 'radius'>): Circle {
  const cell = snapToCell({ lat, lng });
  return { lat: cell.lat, lng: cell.lng, radiusKm: radius ?? UNLIMITED_RADIUS_KM };
}

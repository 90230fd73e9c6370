import type { UserLocation } from '../preferences/preferences-slice';
import { selectUserId } from '../session/session-slice';
import type { RootState } from '../store/store-types';
import type { Filters } from './filters-slice';
import type { QueuedSwipe } from './swipes-slice';

export function selectFilters(state: RootState): Filters {
  return state.browsing.filters;
}

/** For the screens after onboarding, which the navigator mounts only once a location is stored. */
export function selectBrowsingLocation(state: RootState): UserLocation {
  const { location } = state.preferences;
  if (!location) {
    throw new Error('preferences.location is null, expected the location that onboarding stores');
  }
  return location;
}

/** The queued swipes of the signed-in member, or those of the visitor. */
export function selectOwnSwipes(state: RootState): QueuedSwipe[] {
  const userId = selectUserId(state);
  return state.browsing.swipes.queue.filter(swipe => swipe.userId === userId);
}

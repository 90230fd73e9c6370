import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from '../api/base-api';
import { browsingSlice } from '../browsing/browsing-slice';
import { connectionSlice } from '../connection/connection-slice';
import { dealsSlice } from '../deals/deals-slice';
import { draftsSlice } from '../drafts/drafts-slice';
import { identityPhotosSlice } from '../identity/identity-photos-slice';
import { notificationsSlice } from '../notifications/notifications-slice';
import { offlineCacheSlice } from '../offline-cache/offline-cache-slice';
import { outboxSlice } from '../outbox/outbox-slice';
import { preferencesSlice } from '../preferences/preferences-slice';
import { sessionSlice } from '../session/session-slice';
import { lifecycleSlice } from './lifecycle-slice';

/** A change to the shape of a persisted slice increments this and adds a `migrate` step in persistence.ts. */
const PERSISTED_FORMAT_VERSION = 1;

export const rootReducer = combineSlices(
  { formatVersion: (version: number = PERSISTED_FORMAT_VERSION) => version },
  baseApi,
  lifecycleSlice,
  connectionSlice,
  sessionSlice,
  preferencesSlice,
  browsingSlice,
  dealsSlice,
  draftsSlice,
  identityPhotosSlice,
  notificationsSlice,
  outboxSlice,
  offlineCacheSlice,
);

import type { StoreEnhancer } from '@reduxjs/toolkit';
import { RehydrateError, rememberEnhancer } from 'redux-remember';

import type { DeviceServices, KeyValueStorage } from '../../services/device-services';
import type { AppThunk, RootState, StoreDependencies } from './store-types';

const STORAGE_KEY_PREFIX = 'tebdila.';

const PERSISTED_KEYS = [
  'formatVersion',
  'session',
  'preferences',
  'browsing',
  'drafts',
  'outbox',
  'identityPhotos',
  'offlineCache',
] satisfies (keyof RootState)[];

interface Persistence extends Pick<StoreDependencies, 'writeSlice'> {
  enhancer: StoreEnhancer;
}

export function createPersistence({ keyValueStorage, crashReporter }: DeviceServices): Persistence {
  // After a failed read the store holds defaults. Writing them would erase the stored drafts and messages.
  let hasReadFailed = false;
  const driver: KeyValueStorage = {
    getItem: key => keyValueStorage.getItem(key),
    setItem: (key, value) => (hasReadFailed ? Promise.resolve() : keyValueStorage.setItem(key, value)),
  };

  return {
    enhancer: rememberEnhancer(driver, PERSISTED_KEYS, {
      prefix: STORAGE_KEY_PREFIX,
      errorHandler: error => {
        hasReadFailed ||= error instanceof RehydrateError;
        crashReporter.reportError(error);
      },
    }),

    async writeSlice(key, value) {
      if (hasReadFailed) {
        throw new Error(`Cannot write slice "${key}": reading the stored state failed`);
      }
      await keyValueStorage.setItem(STORAGE_KEY_PREFIX + key, JSON.stringify(value));
    },
  };
}

/** Writes one slice now, where the throttled write would be too late. Rejects when the write fails. */
export function persistSlice(key: (typeof PERSISTED_KEYS)[number]): AppThunk<Promise<void>> {
  return (_dispatch, getState, { writeSlice }) => writeSlice(key, getState()[key]);
}

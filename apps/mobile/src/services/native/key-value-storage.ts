import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../device-services';

/**
 * Holds the session token. The library excludes its default storage from iOS backups, but not a database from
 * `createAsyncStorage`.
 */
export const keyValueStorage: KeyValueStorage = AsyncStorage;

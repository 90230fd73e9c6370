import { baseApi } from './base-api';

/** Single hides go through the swipe queue. */
export const hidesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteAllHides: build.mutation<unknown, void>({ query: () => ({ method: 'DELETE', url: '/hides' }) }),
  }),
});

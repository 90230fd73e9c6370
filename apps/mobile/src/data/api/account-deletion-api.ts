import { baseApi } from './base-api';

const accountDeletionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteAccount: build.mutation<unknown, void>({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});

export const { useDeleteAccountMutation } = accountDeletionApi;

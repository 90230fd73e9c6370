import type { OfferAction } from '@tebdila/domain/offer-rules';
import type { Page } from '@tebdila/domain/schemas/common';
import type { NewOffer, Offer, OfferDirection, OfferTerms } from '@tebdila/domain/schemas/offer';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';
import { DEAL_TAGS, invalidateUnlessOffline, OFFER_LIST_TAG } from './deal-tags';

export const offersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOffer: build.query<Offer, string>({
      query: offerId => ({ url: `/offers/${offerId}` }),
      providesTags: (_result, _error, offerId) => [{ type: 'Offer', id: offerId }],
    }),
    listOffers: build.infiniteQuery<Page<Offer>, OfferDirection, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: direction, pageParam }) => ({
        url: '/offers',
        params: { direction, cursor: pageParam },
      }),
      providesTags: [OFFER_LIST_TAG],
    }),
    listOfferHistory: build.infiniteQuery<Page<Offer>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: offerId, pageParam }) => ({
        url: `/offers/${offerId}/history`,
        params: { cursor: pageParam },
      }),
      providesTags: [OFFER_LIST_TAG],
    }),
    createOffer: build.mutation<Offer, NewOffer>({
      query: newOffer => ({ method: 'POST', url: '/offers', data: newOffer }),
      invalidatesTags: invalidateUnlessOffline(DEAL_TAGS),
    }),
    counterOffer: build.mutation<Offer, { offerId: string; terms: OfferTerms }>({
      query: ({ offerId, terms }) => ({ method: 'POST', url: `/offers/${offerId}/counter`, data: terms }),
      invalidatesTags: invalidateUnlessOffline(DEAL_TAGS),
    }),
    closeOffer: build.mutation<Offer, { offerId: string; action: Exclude<OfferAction, 'counter'> }>({
      query: ({ offerId, action }) => ({ method: 'POST', url: `/offers/${offerId}/${action}` }),
      invalidatesTags: invalidateUnlessOffline(DEAL_TAGS),
    }),
  }),
});

export const {
  useGetOfferQuery,
  useListOffersInfiniteQuery,
  useListOfferHistoryInfiniteQuery,
  useCreateOfferMutation,
  useCounterOfferMutation,
  useCloseOfferMutation,
} = offersApi;

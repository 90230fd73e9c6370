import type { ReservationAction } from '@tebdila/domain/reservation-rules';
import type { Page } from '@tebdila/domain/schemas/common';
import type { InterestedBuyer, Reservation } from '@tebdila/domain/schemas/reservation';
import type { NewReview, Review } from '@tebdila/domain/schemas/review';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';
import { DEAL_TAGS, invalidateUnlessOffline, REPUTATION_TAGS } from './deal-tags';

const reservationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReservation: build.query<Reservation, string>({
      query: reservationId => ({ url: `/reservations/${reservationId}` }),
      providesTags: ['Reservation'],
    }),
    /** The latest reservations that are open or await the member's review. */
    listActionableReservations: build.query<Page<Reservation>, { listingId?: string }>({
      query: params => ({ url: '/reservations', params }),
      providesTags: ['Reservation'],
    }),
    listInterestedBuyers: build.infiniteQuery<Page<InterestedBuyer>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: listingId, pageParam }) => ({
        url: `/listings/${listingId}/buyers`,
        params: { cursor: pageParam },
      }),
      // Any new message can add a buyer.
      keepUnusedDataFor: 0,
    }),
    createReservation: build.mutation<Reservation, { listingId: string; buyerId: string }>({
      query: ({ listingId, buyerId }) => ({
        method: 'POST',
        url: `/listings/${listingId}/reservations`,
        data: { buyerId },
      }),
      invalidatesTags: invalidateUnlessOffline(DEAL_TAGS),
    }),
    closeReservation: build.mutation<
      Reservation,
      { reservationId: string; action: Exclude<ReservationAction, 'review'> }
    >({
      query: ({ reservationId, action }) => ({
        method: 'POST',
        url: `/reservations/${reservationId}/${action}`,
      }),
      invalidatesTags: invalidateUnlessOffline([...DEAL_TAGS, ...REPUTATION_TAGS, 'SwapMatches']),
    }),
    createReview: build.mutation<Review, NewReview>({
      query: newReview => ({ method: 'POST', url: '/reviews', data: newReview }),
      invalidatesTags: invalidateUnlessOffline(['Reservation', 'Listing', ...REPUTATION_TAGS]),
    }),
  }),
});

export const isReservationClosedAction = reservationsApi.endpoints.closeReservation.matchFulfilled;

export const {
  useGetReservationQuery,
  useListActionableReservationsQuery,
  useListInterestedBuyersInfiniteQuery,
  useCreateReservationMutation,
  useCloseReservationMutation,
  useCreateReviewMutation,
} = reservationsApi;

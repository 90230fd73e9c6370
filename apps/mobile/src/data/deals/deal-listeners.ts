import { baseApi } from '../api/base-api';
import { DEAL_TAGS, OFFER_LIST_TAG } from '../api/deal-tags';
import { isReservationClosedAction } from '../api/reservations-api';
import { createServerEventAction, markSocketConnected } from '../socket/socket-actions';
import type { StartListening } from '../store/store-types';
import { recordCompletedDeal } from './deals-slice';

const { invalidateTags } = baseApi.util;

export function registerDealListeners(startListening: StartListening): void {
  // Catches up on missed events. A loaded thread requests only the messages after its highest contiguous one.
  startListening({
    actionCreator: markSocketConnected,
    effect: (_action, { dispatch }) => {
      dispatch(invalidateTags([...DEAL_TAGS, 'Meeting']));
    },
  });

  startListening({
    actionCreator: createServerEventAction('offer:update'),
    effect: ({ payload }, { dispatch }) => {
      dispatch(invalidateTags([{ type: 'Offer', id: payload.offerId }, OFFER_LIST_TAG]));
    },
  });

  startListening({
    actionCreator: createServerEventAction('listing:update'),
    effect: ({ payload }, { dispatch }) => {
      const listingTag = { type: 'Listing', id: payload.listingId } as const;
      dispatch(invalidateTags([listingTag, 'OwnListings', 'Reservation', 'Waitlists', 'Conversation']));
    },
  });

  startListening({
    actionCreator: createServerEventAction('message:new'),
    effect: ({ payload: message }, { dispatch, extra }) => {
      const event = message.type === 'system' ? message.payload : null;
      if (event?.code === 'offer_accepted') {
        extra.services.haptics.triggerFeedback('success');
      }
      if (event?.code === 'deal_completed' && event.reservationId) {
        dispatch(recordCompletedDeal(event.reservationId));
      }
    },
  });

  startListening({
    matcher: isReservationClosedAction,
    effect: ({ payload: reservation }, { dispatch }) => {
      if (reservation.outcome === 'completed') {
        dispatch(recordCompletedDeal(reservation.id));
      }
    },
  });
}

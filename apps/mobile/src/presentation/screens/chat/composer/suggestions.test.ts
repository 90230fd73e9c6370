import { buildMessage } from '../../../../../test/chat-stub';
import { buildListingSummary } from '../../../../../test/response-factories';
import { suggestNextSteps } from './suggestions';

const BUYER_ID = '1';
const SELLER_ID = '2';

it.each([
  ['active', 'offer_declined', ['available', 'makeOffer', 'fixedPrice', 'whenFree']],
  ['reserved', 'offer_accepted', ['whenFree', 'onMyWay', 'arrived']],
  ['reserved', 'reservation_released', []],
  ['sold', 'deal_completed', ['thanks']],
  ['sold', 'listing_sold', []],
])(
  'suggests to the seller of a listing with status %s, after %s, the replies %j',
  (status, code, expectedKeys) => {
    const thread = [buildMessage(1, { type: 'system', payload: { code } }), buildMessage(2)];

    const { replyKeys } = suggestNextSteps(buildListingSummary({ status }), thread, SELLER_ID);

    expect(replyKeys).toEqual(expectedKeys);
  },
);

it.each([
  [true, BUYER_ID, 'text'],
  [false, BUYER_ID, 'offer'],
  [false, SELLER_ID, 'text'],
])('sets hasOfferShortcut to %s for user %s after a message of type %s', (expected, userId, type) => {
  const { hasOfferShortcut } = suggestNextSteps(buildListingSummary(), [buildMessage(1, { type })], userId);

  expect(hasOfferShortcut).toBe(expected);
});

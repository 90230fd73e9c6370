import type { Offer } from '@tebdila/domain/schemas/offer';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { useListingTitleFormatter } from '../deals/use-listing-title-formatter';

interface OfferLabels {
  /** `Cash offer`, `Swap offer` or `Counter-offer`. */
  formatKind: (offer: Offer) => string;
  /** The amount of a cash offer, or the offered items of a swap. */
  formatHeadline: (offer: Offer) => string;
  /** `Sara adds 2 millions`, or undefined without a top-up. */
  formatTopUp: (offer: Offer) => string | undefined;
  /** The headline and the top-up on one line. */
  formatTerms: (offer: Offer) => string;
}

export function isViewerBuyer(offer: Offer): boolean {
  return offer.otherMember.id === offer.sellerId;
}

export function isViewerAuthor(offer: Offer): boolean {
  return offer.otherMember.id !== offer.fromUserId;
}

export function isViewerTopUpPayer(offer: Offer): boolean {
  return isViewerBuyer(offer) ? offer.topUpDzd > 0 : offer.topUpDzd < 0;
}

export function useOfferLabels(): OfferLabels {
  const { t } = useTranslation();
  const { formatExactPrice, formatMemberName, joinParts } = useFormatters();
  const formatListingTitle = useListingTitleFormatter();

  function formatKind(offer: Offer): string {
    return t(`offers.kinds.${offer.parentOfferId === null ? offer.type : 'counter'}`);
  }

  function formatHeadline({ amountDzd, offeredItems }: Offer): string {
    if (amountDzd !== null) {
      return formatExactPrice(amountDzd);
    }
    const [firstItem] = offeredItems;
    return firstItem && offeredItems.length === 1
      ? formatListingTitle(firstItem)
      : t('offers.itemCount', { count: offeredItems.length });
  }

  function formatTopUp(offer: Offer): string | undefined {
    if (offer.topUpDzd === 0) {
      return undefined;
    }
    return t(isViewerTopUpPayer(offer) ? 'offers.ownTopUp' : 'offers.otherTopUp', {
      name: formatMemberName(offer.otherMember),
      amount: formatExactPrice(Math.abs(offer.topUpDzd)),
    });
  }

  function formatTerms(offer: Offer): string {
    return joinParts(formatHeadline(offer), formatTopUp(offer));
  }

  return { formatKind, formatHeadline, formatTopUp, formatTerms };
}

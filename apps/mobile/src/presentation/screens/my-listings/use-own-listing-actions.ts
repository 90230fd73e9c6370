import { useNavigation } from '@react-navigation/native';
import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';
import type { Listing } from '@tebdila/domain/schemas/listing';
import { useTranslation } from 'react-i18next';

import { useRepublishListingMutation } from '../../../data/api/listings-api';
import { useToast } from '../../hooks/use-toast';

interface OwnListingActions {
  /** Opens the form, or says why the listing cannot be edited. */
  editListing: () => void;
  republishListing: () => void;
  isRepublishing: boolean;
  canHaveSwapMatches: boolean;
  openSwapMatches: () => void;
}

export function useOwnListingActions({ id, status, mode }: Listing): OwnListingActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const [republishListing, { isLoading }] = useRepublishListingMutation();

  return {
    editListing() {
      if (status === 'reserved' || status === 'sold') {
        showToast({ message: t(`ownListing.notEditable.${status}`), tone: 'danger' });
      } else {
        navigation.navigate('ListingForm', { listingId: id });
      }
    },
    republishListing() {
      republishListing(id)
        .unwrap()
        .then(() => showToast({ message: t('ownListing.republished') }), showError);
    },
    isRepublishing: isLoading,
    canHaveSwapMatches: status === 'active' && isOfferTypeAllowed(mode, 'swap'),
    openSwapMatches() {
      navigation.navigate(
        'Tabs',
        { screen: 'Home', params: { tab: 'matches', ownListingId: id } },
        { pop: true },
      );
    },
  };
}

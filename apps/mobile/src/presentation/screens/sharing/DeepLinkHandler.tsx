import { StackActions, useNavigation } from '@react-navigation/native';
import { parseListingLink } from '@tebdila/domain/listing-links';
import { useEffect } from 'react';

import { selectLocation, updatePreferences } from '../../../data/preferences/preferences-slice';
import { useServices } from '../../hooks/use-services';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';

/** Opens the listing of an incoming link. On a new install the link waits until onboarding has ended. */
export function DeepLinkHandler(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { config, links, crashReporter } = useServices();
  const isOnboarded = useAppSelector(state => selectLocation(state) !== null);
  const linkedListingId = useAppSelector(state => state.preferences.linkedListingId);
  const hasRestoredRoutes = useAppSelector(state => state.lifecycle.restoredRoutes.length > 0);

  useEffect(() => {
    function storeLink(url: string | null): void {
      const listingId = url && parseListingLink(config.apiUrl, url);
      if (listingId) {
        dispatch(updatePreferences({ linkedListingId: listingId }));
      }
    }

    // After a restart for a change of layout direction, the system reports the launch URL a second time.
    if (!hasRestoredRoutes) {
      links.getInitialUrl().then(storeLink, crashReporter.reportError);
    }
    return links.onUrl(storeLink);
  }, [config, crashReporter, dispatch, hasRestoredRoutes, links]);

  useEffect(() => {
    if (isOnboarded && linkedListingId) {
      dispatch(updatePreferences({ linkedListingId: null }));
      navigation.dispatch(StackActions.push('ListingDetail', { listingId: linkedListingId }));
    }
  }, [dispatch, isOnboarded, linkedListingId, navigation]);

  return null;
}

import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '../../components/layout/ListRow';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useShareListing } from '../sharing/use-share-listing';
import { useOwnListingActions } from './use-own-listing-actions';

interface OwnListingMenuProps {
  listing: Listing;
  /** Asks the parent to open the `ListingRemovalSheet` for `action`. */
  onRequestRemoval: (action: 'archive' | 'delete') => void;
  onClose: () => void;
}

export function OwnListingMenu({ listing, onRequestRemoval, onClose }: OwnListingMenuProps): ReactElement {
  const { t } = useTranslation();
  const shareListing = useShareListing();
  const actions = useOwnListingActions(listing);

  const items: ListRowProps[] = [{ icon: 'pencil', label: t('common.edit'), onPress: actions.editListing }];
  if (actions.canHaveSwapMatches) {
    items.push({ icon: 'sparkles', label: t('ownListing.swapMatches'), onPress: actions.openSwapMatches });
  }
  if (listing.status === 'archived') {
    items.push({
      icon: 'archive-restore',
      label: t('ownListing.republish'),
      onPress: actions.republishListing,
    });
  } else if (listing.status !== 'sold') {
    items.push(
      { icon: 'share-2', label: t('listingDetail.share'), onPress: () => shareListing(listing) },
      { icon: 'archive', label: t('ownListing.archive.action'), onPress: () => onRequestRemoval('archive') },
    );
  }
  items.push({
    icon: 'trash-2',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => onRequestRemoval('delete'),
  });

  return (
    <MenuSheet
      title={t('ownListing.menuTitle')}
      subtitle={listing.title}
      headerStart={<Thumbnail url={listing.photos[0]} />}
      items={items}
      onClose={onClose}
    />
  );
}

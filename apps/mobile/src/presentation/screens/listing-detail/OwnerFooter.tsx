import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Footer } from '../../components/layout/Footer';
import { Row } from '../../components/layout/Stack';
import { SellerDealButtons } from '../deals/SellerDealButtons';
import { ListingRemovalSheet } from '../my-listings/ListingRemovalSheet';
import { useOwnListingActions } from '../my-listings/use-own-listing-actions';
import type { ListingDetailProps } from './listing-detail-props';

export function OwnerFooter({ listing, detail }: ListingDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editListing, republishListing, isRepublishing } = useOwnListingActions(listing);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Footer>
      <Row gap="sm">
        <Button
          label={t('common.edit')}
          icon="pencil"
          variant="tinted"
          isCompact
          onPress={editListing}
          style={styles.button}
        />
        <Button
          label={t('common.delete')}
          icon="trash-2"
          variant="neutral"
          isCompact
          onPress={() => setIsConfirmingDeletion(true)}
          style={styles.button}
        />
      </Row>
      {listing.status === 'archived' && (
        <Button
          label={t('ownListing.republish')}
          icon="archive-restore"
          isLoading={isRepublishing}
          onPress={republishListing}
        />
      )}
      {detail && <SellerDealButtons listing={detail} />}
      {isConfirmingDeletion && (
        <ListingRemovalSheet
          listing={listing}
          action="delete"
          onRemove={navigation.goBack}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Footer } from '../../components/layout/Footer';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useOpenChat } from '../chat/use-open-chat';
import { WaitlistButton } from '../deals/WaitlistButton';
import { OfferComposerSheet } from '../offers/OfferComposerSheet';
import type { ListingDetailProps } from './listing-detail-props';

/** Renders nothing for a listing that was sold to someone else. */
export function BuyerFooter({ listing, detail }: ListingDetailProps): ReactElement | null {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { openChat, isOpening } = useOpenChat();
  const [isComposerOpen, setIsComposerOpen] = useState(false);

  const reservation = detail?.reservation;
  if (listing.status === 'sold' && !reservation) {
    return null;
  }
  const canOffer = listing.status !== 'sold' && reservation?.source !== 'offer';
  const canWait = detail?.status === 'reserved' && !reservation;
  const offerAction = detail?.pendingOfferId
    ? { label: t('listingDetail.viewOffer'), onPress: () => openChat(listing.id) }
    : {
        label: t('listingDetail.makeOffer'),
        onPress: () => requireSignIn('offer', () => setIsComposerOpen(true)),
      };

  return (
    <Footer style={styles.footer}>
      <Button
        label={t('listingDetail.chat')}
        icon={canWait ? undefined : 'message-circle'}
        variant={canOffer ? 'tinted' : 'primary'}
        isCompact={canWait}
        isLoading={isOpening}
        onPress={() => openChat(listing.id)}
        style={styles.growing}
      />
      {canOffer && (
        <Button
          {...offerAction}
          variant={canWait ? 'tinted' : 'primary'}
          isCompact={canWait}
          style={canWait ? styles.growing : styles.mainButton}
        />
      )}
      {canWait && (
        <View style={styles.growing}>
          <WaitlistButton listing={detail} />
        </View>
      )}
      {isComposerOpen && (
        <OfferComposerSheet listingId={listing.id} onClose={() => setIsComposerOpen(false)} />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  growing: { flexGrow: 1 },
  mainButton: { flexGrow: 8 },
});

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, type ButtonProps } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { Footer } from '../../components/layout/Footer';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { useOpenChat } from '../chat/use-open-chat';
import { WaitlistButton } from '../deals/WaitlistButton';
import { OfferComposerSheet } from '../offers/OfferComposerSheet';
import type { ListingDetailProps } from './listing-detail-props';

const CHAT_ICON = 'message-circle';

function ChatIconButton({ label, isLoading, onPress }: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <IconButton
      icon={
        isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={CHAT_ICON} color="primary" />
        )
      }
      label={label}
      isDisabled={isLoading}
      onPress={onPress}
      style={styles.iconButton}
    />
  );
}

/** Always one row. A long label wraps inside its button. */
export function BuyerFooter({ listing, detail }: ListingDetailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { openChat, isOpening } = useOpenChat();
  const [isComposerOpen, setIsComposerOpen] = useState(false);

  const reservation = detail?.reservation;
  const chatAction = {
    label: t('listingDetail.chat'),
    isLoading: isOpening,
    // The chat of a swap belongs to its target listing, also when `listing` is an offered item.
    onPress: () =>
      reservation
        ? navigation.navigate('Chat', { conversationId: reservation.conversationId })
        : openChat(listing.id),
  };
  const offerAction = detail?.pendingOfferId
    ? { label: t('listingDetail.viewOffer'), onPress: () => openChat(listing.id) }
    : {
        label: t('listingDetail.makeOffer'),
        onPress: () => requireSignIn('offer', () => setIsComposerOpen(true)),
      };

  function renderButtons(): ReactElement {
    if (listing.status === 'sold' && !reservation) {
      return (
        <Button
          label={t('listingDetail.browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          style={styles.wideButton}
        />
      );
    }
    if (listing.status === 'sold' || reservation?.source === 'offer') {
      return <Button {...chatAction} icon={CHAT_ICON} style={styles.wideButton} />;
    }
    if (detail?.status === 'reserved' && !reservation) {
      return (
        <>
          <ChatIconButton {...chatAction} />
          <Button {...offerAction} variant="tinted" isCompact style={styles.wideButton} />
          <WaitlistButton listing={detail} style={styles.wideButton} />
        </>
      );
    }
    return (
      <>
        <Button {...chatAction} icon={CHAT_ICON} variant="tinted" style={styles.chatButton} />
        <Button {...offerAction} style={styles.wideButton} />
      </>
    );
  }

  return (
    <Footer style={styles.footer}>
      {renderButtons()}
      {isComposerOpen && (
        <OfferComposerSheet listingId={listing.id} onClose={() => setIsComposerOpen(false)} />
      )}
    </Footer>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: { flexDirection: 'row' },
  iconButton: {
    alignSelf: 'center',
    width: SIZES.control,
    height: SIZES.control,
    backgroundColor: colors.tint,
  },
  chatButton: { paddingHorizontal: SPACING.lg },
  wideButton: { flex: 1, minHeight: SIZES.control, paddingHorizontal: SPACING.sm },
}));

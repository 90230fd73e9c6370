import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';
import { FadeInView } from '../../components/feedback/FadeInView';
import { Column, Row } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS, SHADOWS } from '../../theme/colors';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { FavouriteButton } from '../listing-grid/FavouriteButton';
import { useShareListing } from '../sharing/use-share-listing';
import { DetailMenuButton } from './DetailMenuButton';
import type { ListingDetailProps } from './listing-detail-props';

interface DetailToolbarProps extends Pick<ListingDetailProps, 'listing'> {
  isOwner: boolean;
  /** True once the photo has scrolled out from under the toolbar. */
  isOpaque: boolean;
}

export function DetailToolbar({ listing, isOwner, isOpaque }: DetailToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { Gradient } = useServices().components;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { colorScheme } = useTheme();
  const shareListing = useShareListing();
  const variant = isOpaque ? 'field' : 'scrim';

  return (
    <Row gap="sm" style={[styles.toolbar, { paddingTop: insets.top + SPACING.sm }]}>
      {/* Keeps the white status bar readable while a white photo scrolls under it. */}
      <Gradient colors={GRADIENTS.photoTop} direction="vertical" style={styles.gradient} />
      {isOpaque && <FadeInView style={styles.background} />}
      {isOpaque && isFocused && colorScheme === 'light' && <StatusBar barStyle="dark-content" />}
      <IconButton
        icon="chevron-left"
        variant={variant}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Column isFlexible>
        {isOpaque && (
          <Text aria-hidden variant="label" numberOfLines={1}>
            {listing.title}
          </Text>
        )}
      </Column>
      {listing.status !== 'archived' && (
        <IconButton
          icon="share-2"
          variant={variant}
          label={t('listingDetail.share')}
          onPress={() => shareListing(listing)}
        />
      )}
      {!isOwner && (
        <FavouriteButton listingId={listing.id} isFavouriteOnServer={listing.isFavourite} variant={variant} />
      )}
      <DetailMenuButton listing={listing} isOwner={isOwner} variant={variant} />
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));

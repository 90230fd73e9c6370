import { useNavigation } from '@react-navigation/native';
import { isBelowOneMillion, isExactInMillions } from '@tebdila/domain/money';
import type { Offer, OfferItem } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { Photo } from '../../components/listing/Photo';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useListingTitleFormatter } from '../deals/use-listing-title-formatter';
import { isViewerBuyer, isViewerTopUpPayer } from './use-offer-labels';

function SwapItemLink({ item, isCompact }: { item: OfferItem; isCompact: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatListingTitle = useListingTitleFormatter();
  const title = formatListingTitle(item);
  const { formatPrice } = useFormatters();
  return (
    <Touchable
      role="link"
      aria-label={title}
      onPress={() => navigation.navigate('ListingDetail', { listingId: item.listingId })}
      style={[styles.item, isCompact && styles.compactItem]}
    >
      <Photo
        url={item.photo}
        rendition="thumbnail"
        style={[styles.photo, isCompact && styles.compactPhoto]}
      />
      <Column isFlexible={isCompact}>
        <Text variant="caption" weight="bold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {formatPrice(item.priceDzd)}
        </Text>
      </Column>
    </Touchable>
  );
}

function SwapSide({ label, items }: { label: string; items: OfferItem[] }): ReactElement {
  const styles = useStyles();
  const hasSeveralItems = items.length > 1;
  return (
    <Column gap="xs" isFlexible style={hasSeveralItems && styles.wideSide}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {items.map(item => (
        <SwapItemLink key={item.listingId} item={item} isCompact={hasSeveralItems} />
      ))}
    </Column>
  );
}

function AmountRow({ label, amountDzd }: { label: string; amountDzd: number }): ReactElement {
  const styles = useStyles();
  const { formatMillions, formatDinars } = useFormatters();
  const hasDinars = isBelowOneMillion(amountDzd) || !isExactInMillions(amountDzd);
  return (
    <Row style={styles.amount}>
      <Text variant="small" weight="medium" color="primary" style={styles.amountLabel}>
        {label}
      </Text>
      <Column style={styles.amountValue}>
        <Text variant="heading" color="primary">
          {formatMillions(amountDzd)}
        </Text>
        {hasDinars && (
          <Text variant="caption" color="primary">
            {formatDinars(amountDzd)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** What each side gives, from the viewer's side. */
export function OfferTermsView({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMemberName, formatExactPrice } = useFormatters();
  const name = formatMemberName(offer.otherMember);
  const isBuyer = isViewerBuyer(offer);

  if (offer.amountDzd !== null) {
    return (
      <Column gap="xs">
        <AmountRow
          label={t(isBuyer ? 'offers.youPay' : 'offers.otherPays', { name })}
          amountDzd={offer.amountDzd}
        />
        <Text variant="caption" color="muted">
          {t('offers.askingPrice', { price: formatExactPrice(offer.targetItem.priceDzd) })}
        </Text>
      </Column>
    );
  }

  const targetItems = [offer.targetItem];
  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.sides}>
        <SwapSide label={t('offers.youGet')} items={isBuyer ? targetItems : offer.offeredItems} />
        <View style={styles.swapIcon}>
          <Icon name={MODE_ICONS.swap} color="primary" />
        </View>
        <SwapSide label={t('offers.youGive')} items={isBuyer ? offer.offeredItems : targetItems} />
      </Row>
      {offer.topUpDzd !== 0 && (
        <AmountRow
          label={t(isViewerTopUpPayer(offer) ? 'offers.youAdd' : 'offers.otherAdds', { name })}
          amountDzd={Math.abs(offer.topUpDzd)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  sides: { alignItems: 'flex-start' },
  swapIcon: { marginTop: SIZES.control },
  wideSide: { flex: 1.7 },
  item: { gap: SPACING.xs },
  compactItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  photo: { height: 88, borderRadius: RADII.small },
  compactPhoto: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  amount: {
    minHeight: SIZES.touchTarget,
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.tint,
  },
  amountLabel: { flexShrink: 1 },
  amountValue: { flexGrow: 1, alignItems: 'flex-end' },
}));

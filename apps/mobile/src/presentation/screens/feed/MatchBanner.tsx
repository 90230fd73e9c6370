import type { SwapMatch } from '@tebdila/domain/schemas/swap-match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { ThemeContext, THEMES } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

interface MatchBannerProps {
  match: SwapMatch;
  onOffer: () => void;
}

/** Says why a listing matches, and what the suggested offer is. */
export function MatchBanner({ match, onOffer }: MatchBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatMemberName } = useFormatters();
  const { offeredListing, suggestedTopUpDzd, viewerWish } = match;

  function formatTopUp(): string {
    if (suggestedTopUpDzd === 0) {
      return t('matches.evenSwap');
    }
    const amount = formatPrice(Math.abs(suggestedTopUpDzd));
    return t(suggestedTopUpDzd > 0 ? 'matches.viewerAdds' : 'matches.sellerAdds', { amount });
  }

  return (
    <ThemeContext value={THEMES.light}>
      <Column gap="sm" style={styles.position}>
        <Row gap="sm" style={styles.banner}>
          <Thumbnail url={offeredListing.photo} size={52} />
          <Column isFlexible>
            <Text
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="small"
              weight="bold"
              numberOfLines={2}
            >
              {t(`matches.sellerWishes.${match.sellerWish}`, { name: formatMemberName(match.seller) })}
            </Text>
            <Text
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="caption"
              color="muted"
              numberOfLines={1}
            >
              {offeredListing.title}
            </Text>
            <Text
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="caption"
              weight="bold"
              color="primary"
              numberOfLines={2}
            >
              {formatTopUp()}
            </Text>
          </Column>
          <Button label={t('matches.offer')} isCompact onPress={onOffer} />
        </Row>
        {viewerWish !== null && (
          <Tag
            label={t(viewerWish === 'saved' ? 'matches.mutualBySave' : 'matches.mutualByWish')}
            icon="repeat-2"
            tone="success"
            style={styles.mutualTag}
          />
        )}
      </Column>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    top: SPACING.xxl,
    start: SPACING.md,
    end: SPACING.md,
    pointerEvents: 'box-none',
  },
  banner: {
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: THEMES.light.colors.card,
    boxShadow: SHADOWS.floating,
  },
  mutualTag: { alignSelf: 'center', pointerEvents: 'none' },
});

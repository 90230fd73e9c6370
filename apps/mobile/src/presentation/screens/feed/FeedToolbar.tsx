import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectBrowsingLocation, selectFilters } from '../../../data/browsing/browsing-selectors';
import { updatePreferences } from '../../../data/preferences/preferences-slice';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Row } from '../../components/layout/Stack';
import { LocationSheet } from '../../components/location/LocationSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useFilterLabels } from '../filters/use-filter-labels';

/** The search field with the location, then the offline banner. `children` is the tab's filter button. */
export function FeedToolbar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { wilaya } = useAppSelector(selectBrowsingLocation);
  const { radius } = useAppSelector(selectFilters);
  const area = useFilterLabels().formatArea(wilaya, radius);
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);

  return (
    <>
      <Row gap="sm" style={styles.toolbar}>
        <Row isFlexible style={styles.field}>
          <Touchable
            aria-label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
            style={[styles.target, styles.search]}
          >
            <Icon name="search" size={20} />
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} color="muted">
              {t('search.title')}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t('feed.changeLocation', { area })}
            onPress={() => setIsLocationSheetOpen(true)}
            style={[styles.target, styles.location]}
          >
            <Icon name="map-pin" size={14} />
            <Text
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="caption"
              numberOfLines={1}
              style={styles.area}
            >
              {area}
            </Text>
          </Touchable>
        </Row>
        {children}
      </Row>
      <OfflineBanner />
      {isLocationSheetOpen && (
        <LocationSheet
          wilaya={wilaya}
          onChange={location => dispatch(updatePreferences({ location }))}
          onClose={() => setIsLocationSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  field: { borderRadius: RADII.round, backgroundColor: colors.field },
  target: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  search: { flexGrow: 1, gap: SPACING.sm, paddingStart: 14 },
  location: { flexShrink: 1, gap: SPACING.xs, paddingStart: SPACING.sm, paddingEnd: 14 },
  area: { flexShrink: 1 },
}));

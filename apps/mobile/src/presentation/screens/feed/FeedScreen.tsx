import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DECK_NAMES, type DeckName } from '../../../data/browsing/decks-slice';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import type { TabParamList } from '../../navigation/route-types';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { ThemeContext, THEMES } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { NotificationBell } from '../notifications/NotificationBell';
import { MatchesTab } from './MatchesTab';
import { NearbyTab } from './NearbyTab';

const SELECTED_TAB_TEXT = { variant: 'title' } as const;
const UNSELECTED_TAB_TEXT = { variant: 'input', color: 'muted' } as const;

function FeedTabs({ value, onChange }: { value: DeckName; onChange: (tab: DeckName) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="tablist" gap="lg" isFlexible style={styles.tabs}>
      {DECK_NAMES.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-label={t(`feed.tabs.${tab}`)}
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={styles.tab}
        >
          <Text
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
            {...(tab === value ? SELECTED_TAB_TEXT : UNSELECTED_TAB_TEXT)}
          >
            {t(`feed.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function FeedScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Home'>): ReactElement {
  const { tab = 'nearby', ownListingId } = route.params ?? {};
  return (
    <ThemeContext value={THEMES.media}>
      <Screen>
        <Column isFlexible style={styles.content}>
          <Row gap="sm" style={styles.header}>
            <FeedTabs value={tab} onChange={newTab => navigation.setParams({ tab: newTab })} />
            <NotificationBell />
          </Row>
          {tab === 'nearby' ? (
            <NearbyTab />
          ) : (
            <MatchesTab
              ownListingId={ownListingId}
              onChangeOwnListing={listingId => navigation.setParams({ ownListingId: listingId })}
            />
          )}
        </Column>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // The card that left last is beside the screen, and would show during a navigation transition.
  content: { overflow: 'hidden' },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  tabs: { alignItems: 'baseline' },
  tab: { flexShrink: 1, minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../components/base/CountBadge';
import { Icon, type IconName } from '../components/base/Icon';
import { Text } from '../components/base/Text';
import { Touchable } from '../components/base/Touchable';
import { useSafeBottom } from '../hooks/use-bottom-inset';
import { usePublishAction } from '../hooks/use-publish-action';
import { useToastClearance } from '../hooks/use-toast-clearance';
import { useUnreadMessageCount } from '../screens/inbox/use-unread-message-count';
import { SHADOWS } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import type { TabParamList } from './route-types';

interface TabButtonProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  badgeCount?: number;
}

function TabButton({ icon, label, isSelected, onPress, badgeCount = 0 }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, total: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon name={icon} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="tab"
        color={color}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function CapsuleTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onPress: openListingForm } = usePublishAction();
  const safeBottom = useSafeBottom();
  const unreadCount = useUnreadMessageCount();
  useToastClearance(safeBottom + SIZES.tabBar);

  function getTabProps(name: keyof TabParamList): Pick<TabButtonProps, 'isSelected' | 'onPress'> {
    return {
      isSelected: state.routeNames[state.index] === name,
      onPress: () => navigation.navigate(name),
    };
  }

  return (
    <View role="tablist" style={[styles.capsule, { bottom: safeBottom }]}>
      <TabButton icon="house" label={t('tabs.home')} {...getTabProps('Home')} />
      <TabButton icon="heart" label={t('tabs.favourites')} {...getTabProps('Favourites')} />
      <TabButton icon="circle-plus" label={t('tabs.sell')} isSelected={false} onPress={openListingForm} />
      <TabButton
        icon="message-circle"
        label={t('tabs.inbox')}
        badgeCount={unreadCount}
        {...getTabProps('Inbox')}
      />
      <TabButton icon="user-round" label={t('tabs.profile')} {...getTabProps('Profile')} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  capsule: {
    position: 'absolute',
    start: 10,
    end: 10,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  selectedTab: { backgroundColor: colors.tint },
  badge: { position: 'absolute', top: -7, start: 14 },
}));

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectUserId } from '../../../data/session/session-slice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SignedOutState } from '../../components/feedback/SignedOutState';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { useAppSelector } from '../../hooks/use-store';
import type { TabParamList } from '../../navigation/route-types';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { NotificationBell } from '../notifications/NotificationBell';
import { OffersList } from '../offers/OffersList';
import { ChatList } from './ChatList';

const TABS = ['chats', 'offers'] as const;

export function InboxScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const tab = route.params?.tab ?? 'chats';

  if (userId === null) {
    return (
      <Screen background="canvas">
        <TabHeader title={t('tabs.inbox')} />
        <SignedOutState
          reason="chat"
          icon="messages-square"
          ringIcons={['tag', 'calendar-check']}
          title={t('inbox.signedOutTitle')}
          message={t('inbox.signedOutMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen background="canvas">
      <TabHeader title={t('tabs.inbox')} endAction={<NotificationBell />} />
      <OfflineBanner />
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`inbox.tabs.${value}`) }))}
          value={tab}
          onChange={nextTab => navigation.setParams({ tab: nextTab })}
        />
      </View>
      {tab === 'chats' ? <ChatList userId={userId} /> : <OffersList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm } });

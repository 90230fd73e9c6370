import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen';
import { CapsuleTabBar } from './CapsuleTabBar';
import type { TabParamList } from './route-types';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <CapsuleTabBar {...props} />}>
      <Tab.Screen name="Home" component={FeedScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Profile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}

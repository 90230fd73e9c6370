import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SheetHost } from '../components/sheets/SheetHost';
import { useServices } from '../hooks/use-services';
import { useAppSelector } from '../hooks/use-store';
import { DraftOutcomeHandler } from '../screens/listing-form/DraftOutcomeHandler';
import { NotificationBanner } from '../screens/notifications/NotificationBanner';
import { DealCompletionPrompt } from '../screens/reviews/DealCompletionPrompt';
import { DeepLinkHandler } from '../screens/sharing/DeepLinkHandler';
import { useTheme } from '../theme/theme';
import { RootStack } from './RootStack';
import { SessionExpiryHandler } from './SessionExpiryHandler';

export function AppNavigation(): ReactElement {
  const { layoutDirection } = useServices();
  const { colors, colorScheme } = useTheme();
  const restoredRoutes = useAppSelector(state => state.lifecycle.restoredRoutes);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      direction={layoutDirection.getDirection()}
      theme={{
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      initialState={restoredRoutes.length > 0 ? { routes: restoredRoutes } : undefined}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <RootStack />
        {isReady && (
          <>
            <SessionExpiryHandler />
            <DeepLinkHandler />
            <DraftOutcomeHandler />
            <DealCompletionPrompt />
            <NotificationBanner />
          </>
        )}
      </SheetHost>
    </NavigationContainer>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { Column } from '../layout/Stack';
import { Wordmark } from './Wordmark';

const MIN_HEADER_HEIGHT = 170;

interface BrandScreenProps {
  /** The height that the white panel needs. The gradient takes the rest of the window. */
  panelHeight: number;
  onBack?: () => void;
  children: ReactNode;
}

/** The layout of onboarding and sign-in: the wordmark on the brand gradient, above a rounded panel. */
export function BrandScreen({ panelHeight, onBack, children }: BrandScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Gradient } = useServices().components;
  const insets = useSafeAreaInsets();
  const safeBottom = useSafeBottom();
  const headerHeight = Math.max(insets.top + MIN_HEADER_HEIGHT, useWindowDimensions().height - panelHeight);
  const panelTop = headerHeight - RADII.deckCard;
  const [isPanelUnderStatusBar, setIsPanelUnderStatusBar] = useState(false);

  return (
    <Screen isUnderStatusBar>
      <ScrollBody
        bounces={false}
        onScroll={event =>
          setIsPanelUnderStatusBar(event.nativeEvent.contentOffset.y > panelTop - insets.top)
        }
        contentContainerStyle={styles.content}
      >
        <Gradient
          colors={GRADIENTS.brand}
          direction="diagonal"
          style={[styles.header, { height: headerHeight, paddingTop: insets.top }]}
        >
          <Wordmark />
          <Text weight="medium" color="white" isCentered>
            {t('app.tagline')}
          </Text>
          {onBack && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              variant="scrim"
              onPress={onBack}
              style={[styles.back, { top: insets.top + SPACING.sm }]}
            />
          )}
        </Gradient>
        <Column gap="lg" style={[styles.panel, { paddingBottom: safeBottom }]}>
          {children}
        </Column>
      </ScrollBody>
      {/* The status bar's text is white, and the keyboard can scroll the white panel under it. */}
      {isPanelUnderStatusBar && <View style={[styles.statusBar, { height: insets.top }]} />}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { gap: 0, paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
  header: { justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN, paddingBottom: RADII.deckCard },
  back: { position: 'absolute', start: SCREEN_MARGIN, backgroundColor: colors.glass },
  statusBar: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.brand },
  panel: {
    flexGrow: 1,
    marginTop: -RADII.deckCard,
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
    borderTopStartRadius: RADII.deckCard,
    borderTopEndRadius: RADII.deckCard,
    backgroundColor: colors.background,
  },
}));

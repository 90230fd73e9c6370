import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Row } from './Stack';

interface TabHeaderProps {
  title?: string;
  endAction?: ReactNode;
}

interface ScreenHeaderProps extends TabHeaderProps {
  backAction?: 'back' | 'close';
  /** Defaults to going back. */
  onBack?: () => void;
}

/** The header of a pushed screen: a round back button and a centred title. */
export function ScreenHeader({
  title,
  endAction,
  backAction = 'back',
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon={backAction === 'back' ? 'chevron-left' : 'x'}
        label={t(`common.${backAction}`)}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" isCentered numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.endAction}>{endAction}</View>
    </Row>
  );
}

/** The header of a tab: a large title at the start. */
export function TabHeader({ title, endAction }: TabHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {endAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget + 2 * SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  title: { flex: 1 },
  endAction: { minWidth: SIZES.touchTarget },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { Text } from '../base/Text';
import { Row } from '../layout/Stack';

const MARK_SIZE = 50;

/** Two rounded arrows that form a loop. */
const MARK_PATH = 'M7 22v-1a9 9 0 0 1 9-9h24m-7-7 7 7-7 7M41 26v1a9 9 0 0 1-9 9H8m7 7-7-7 7-7';

/** White, for the brand gradient. */
export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={t('app.name')} gap="md" style={styles.centered}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 48 48">
        <Path
          d={MARK_PATH}
          fill="none"
          stroke={colors.white}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="wordmark" color="white" allowFontScaling={false}>
        {t('app.wordmark')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Icon } from '../../../components/base/Icon';
import { IconButton } from '../../../components/base/IconButton';
import { Row } from '../../../components/layout/Stack';
import { useIsRtl } from '../../../hooks/use-services';
import { useTextStyle } from '../../../hooks/use-text-style';
import { SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { MAX_FONT_SCALE } from '../../../theme/typography';

/** Keeps scrolled text away from the rounded edge of the frame. */
const INPUT_MARGIN = 6;
const MIN_INPUT_HEIGHT = SIZES.touchTarget - 2 * INPUT_MARGIN;
const MAX_INPUT_HEIGHT = 120;

interface ComposerInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onChoosePhotos: () => void;
}

/** Grows with its text up to `MAX_INPUT_HEIGHT`, then scrolls. */
export function ComposerInput({ text, onChangeText, onChoosePhotos }: ComposerInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const textStyle = useTextStyle(text, 'input', 'regular');
  const textAlign = useIsRtl() ? 'right' : 'left';
  const paddingVertical = (MIN_INPUT_HEIGHT - (textStyle.lineHeight ?? 0)) / 2;

  return (
    <Row style={styles.frame}>
      <TextInput
        multiline
        hitSlop={INPUT_MARGIN}
        aria-label={t('chat.message')}
        placeholder={t('chat.message')}
        value={text}
        onChangeText={onChangeText}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        style={[styles.input, textStyle, { textAlign, paddingVertical }]}
      />
      <IconButton
        icon={<Icon name="image" color="muted" />}
        variant="plain"
        label={t('chat.sendPhoto')}
        onPress={onChoosePhotos}
      />
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flex: 1,
    alignItems: 'flex-end',
    paddingStart: SPACING.lg,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_INPUT_HEIGHT,
    marginVertical: INPUT_MARGIN,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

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

const MAX_INPUT_HEIGHT = 128;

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
  const paddingVertical = (SIZES.touchTarget - (textStyle.lineHeight ?? 0)) / 2;

  return (
    <Row style={styles.frame}>
      <TextInput
        multiline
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
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

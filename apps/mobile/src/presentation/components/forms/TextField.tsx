import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useIsRtl } from '../../hooks/use-services';
import { useTextStyle } from '../../hooks/use-text-style';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE, type TextVariant } from '../../theme/typography';
import { MarkSheetEditedContext } from '../sheets/sheet-context';
import { FieldGroup } from './FieldGroup';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as the component class, and sets it to the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

export interface TextFieldProps extends InputProps {
  label: string;
  /** The label then serves as the accessible name only. */
  isLabelHidden?: boolean;
  value: string;
  /** A translated message. */
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  lengthLimit?: number;
  textVariant?: TextVariant;
  startAdornment?: ReactNode;
  endAdornment?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  lengthLimit,
  textVariant = 'input',
  startAdornment,
  endAdornment,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = useTextStyle(inputProps.value, textVariant);
  // A TextInput's alignment is physical on every platform, unlike that of a Text.
  const textAlign = useIsRtl() ? 'right' : 'left';
  const markSheetEdited = use(MarkSheetEditedContext);
  // An input inside a sheet must be the library's own, so that the sheet moves with the keyboard.
  const Input = markSheetEdited ? SheetTextInput : TextInput;

  return (
    <FieldGroup
      label={isLabelHidden ? undefined : label}
      labelDetail={lengthLimit === undefined ? undefined : `${inputProps.value.length}/${lengthLimit}`}
      error={error}
      hint={hint}
    >
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {startAdornment}
        <Input
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          onChangeText={text => {
            markSheetEdited?.();
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, textAlign },
            style,
          ]}
          {...inputProps}
        />
        {endAdornment}
      </View>
    </FieldGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));

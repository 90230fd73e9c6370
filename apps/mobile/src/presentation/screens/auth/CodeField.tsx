import { CODE_LENGTH } from '@tebdila/domain/limits';
import { normalizeTypedInput } from '@tebdila/domain/text';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useIsRtl } from '../../hooks/use-services';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { isCodeError } from './code-errors';

/** A paste is appended to the digits typed before it, and can be a whole message that holds other numbers. */
function extractCode(text: string, previousCode: string): string {
  const digitGroups = normalizeTypedInput(text).split(/\D+/);
  const digits = digitGroups.join('');
  const isPasted = digits.length > previousCode.length + 1;
  if (!isPasted) {
    return digits.slice(0, CODE_LENGTH);
  }
  const codeGroup = digitGroups.filter(group => group.length >= CODE_LENGTH).at(-1);
  return (codeGroup ?? digits).slice(-CODE_LENGTH);
}

interface CodeFieldProps {
  /** The error of the request that sent the code. It is shown when it concerns the code. */
  requestError: unknown;
  onComplete: () => void;
}

/** The form's `code`, as one box per digit under a single invisible input, so that paste and autofill work. */
export function CodeField({ requestError, onComplete }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatError, formatFieldError } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value: code, onChange },
    fieldState,
  } = useController<{ code: string }>({ name: 'code' });
  const isRefused = isCodeError(requestError) && code === '';
  const error = isRefused ? formatError(requestError) : formatFieldError(fieldState.error?.message);

  function changeCode(text: string): void {
    const nextCode = extractCode(text, code);
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      onComplete();
    }
  }

  return (
    <FieldGroup error={error}>
      <View>
        <Row aria-hidden gap="sm" style={isRtl && styles.leftToRight}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && styles.invalidBox,
                isFocused && index === code.length && styles.activeBox,
              ]}
            >
              <Text variant="title" isCentered>
                {code.charAt(index)}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={t('auth.code')}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={colorScheme}
          autoFocus
          // Hides the caret. `caretHidden` would also hide the Paste menu of an empty input.
          selectionColor={colors.transparent}
          style={styles.input}
        />
      </View>
    </FieldGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  // Digits read left to right in Arabic too.
  leftToRight: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 58,
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));

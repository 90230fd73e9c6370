import { MAX_QUERY_LENGTH } from '@tebdila/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Stack';
import { SIZES } from '../../theme/metrics';
import type { QueryInput } from './use-query-input';

interface SearchFieldProps {
  input: QueryInput;
  hasAutoFocus: boolean;
}

export function SearchField({
  input: { text, setText, submitText },
  hasAutoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <TextField
        label={t('search.title')}
        isLabelHidden
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={setText}
        // The search key blurs the field, and so does opening or scrolling the results.
        onBlur={() => submitText(text)}
        autoFocus={hasAutoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        startAdornment={<Icon name="search" size={20} color="muted" />}
        endAdornment={
          text !== '' && (
            <IconButton
              icon={<Icon name="circle-x" size={20} color="muted" />}
              label={t('search.clear')}
              variant="plain"
              onPress={() => submitText('')}
              style={styles.clearButton}
            />
          )
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZES.touchTarget },
  clearButton: { marginEnd: -14 },
});

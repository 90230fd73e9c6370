import { getWilayaName, searchWilayas } from '@tebdila/domain/wilayas';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { TextField } from '../forms/TextField';
import { Column } from '../layout/Stack';

const ROW_HEIGHT = 56;

interface WilayaRowProps {
  code: number;
  isSelected: boolean;
  onSelect: (code: number) => void;
}

function WilayaRow({ code, isSelected, onSelect }: WilayaRowProps): ReactElement {
  const styles = useStyles();
  const { language, formatWilaya } = useFormatters();
  const paddedCode = String(code).padStart(2, '0');
  const name = formatWilaya(code);

  return (
    <Touchable
      role="radio"
      aria-label={`${paddedCode} ${name}`}
      aria-checked={isSelected}
      onPress={() => onSelect(code)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.code, isSelected && styles.selectedCode]}>
        <Text variant="small" weight="bold" color={isSelected ? 'onPrimary' : 'text'} isCentered>
          {paddedCode}
        </Text>
      </View>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <Text variant="small" color="muted">
        {getWilayaName(code, language === 'ar-DZ' ? 'fr' : 'ar-DZ')}
      </Text>
    </Touchable>
  );
}

interface WilayaListProps {
  value: number | null;
  onChange: (code: number) => void;
  onSearchFocus?: () => void;
}

/** A search field above the wilayas. It fills its parent, which must have a bounded height. */
export function WilayaList({ value, onChange, onSearchFocus }: WilayaListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const wilayas = searchWilayas(query);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToSelectedRow(): void {
    const precedingIndex = wilayas.findIndex(({ code }) => code === value) - 1;
    scrollRef.current?.scrollTo({ y: Math.max(0, precedingIndex) * ROW_HEIGHT, animated: false });
  }

  return (
    <Column gap="sm" isFlexible>
      <TextField
        label={t('wilaya.searchPlaceholder')}
        isLabelHidden
        placeholder={t('wilaya.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        onFocus={onSearchFocus}
        autoCorrect={false}
        startAdornment={<Icon name="search" color="muted" />}
      />
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        onContentSizeChange={scrollToSelectedRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      >
        {wilayas.map(({ code }) => (
          <WilayaRow key={code} code={code} isSelected={code === value} onSelect={onChange} />
        ))}
        {wilayas.length === 0 && (
          <Text color="muted" isCentered style={styles.empty}>
            {t('wilaya.noMatch', { query })}
          </Text>
        )}
      </ScrollView>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
  selectedRow: { backgroundColor: colors.tint },
  code: {
    minWidth: 36,
    minHeight: 32,
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.field,
  },
  selectedCode: { backgroundColor: colors.primary },
  name: { flex: 1 },
  empty: { padding: SPACING.xxl },
}));

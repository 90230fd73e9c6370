import { ALGERIA_TIME_ZONE, formatClockTime, formatTimePattern } from '@tebdila/locales/date-formats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { FieldGroup } from '../../../components/forms/FieldGroup';
import { Row } from '../../../components/layout/Stack';
import { useFormatters } from '../../../hooks/use-formatters';
import { useNow } from '../../../hooks/use-now';
import { useServices } from '../../../hooks/use-services';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/theme';

type PickerMode = 'date' | 'time';

interface MeetingTimeFieldProps {
  value: Date;
  errorCode: string | undefined;
  onChange: (value: Date) => void;
}

/** A date and a time in Algeria's time zone. Each opens the platform's picker. */
export function MeetingTimeField({ value, errorCode, onChange }: MeetingTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { language, formatFieldError } = useFormatters();
  const { DateTimePicker } = useServices().components;
  const nowMs = useNow();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  const parts = [
    { mode: 'date', icon: 'calendar', text: formatTimePattern(value, 'ddd D MMMM', language) },
    { mode: 'time', icon: 'clock', text: formatClockTime(value) },
  ] as const;

  return (
    <FieldGroup
      label={t('meeting.when')}
      labelDetail={t('meeting.timeZone')}
      error={formatFieldError(errorCode)}
    >
      <Row gap="sm">
        {parts.map(({ mode, icon, text }) => (
          <Touchable
            key={mode}
            aria-label={`${t(`meeting.${mode}`)}, ${text}`}
            aria-expanded={mode === pickerMode}
            onPress={() => togglePicker(mode)}
            style={[
              styles.part,
              mode === 'date' && styles.widePart,
              mode === pickerMode && styles.activePart,
            ]}
          >
            <Icon name={icon} size={20} color="muted" />
            <Text variant="input" numberOfLines={1} style={styles.value}>
              {text}
            </Text>
          </Touchable>
        ))}
      </Row>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          value={value}
          minimumDate={new Date(nowMs)}
          timeZone={ALGERIA_TIME_ZONE}
          locale={language}
          colorScheme={colorScheme}
          accessibilityLabel={t(`meeting.${pickerMode}`)}
          onChange={onChange}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </FieldGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  part: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  widePart: { flex: 1 },
  activePart: { backgroundColor: colors.tint },
  value: { flexShrink: 1 },
}));

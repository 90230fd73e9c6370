import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../device-components';

/** iOS derives the clock format from the locale. With this one, the time wheels show only digits. */
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

/** The library's component resets an open dialog when a callback prop changes, so this uses its imperative API. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  timeZone,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const finishSelection = useEffectEvent((selectedValue?: Date) => {
    if (selectedValue) {
      onChange(selectedValue);
    }
    onDismiss();
  });
  const getOptions = useEffectEvent(() => ({ value, minimumDate, timeZoneName: timeZone }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => finishSelection(selectedValue),
      onDismiss: () => finishSelection(),
      onError: () => finishSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const isTimePicker = props.mode === 'time';
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display={isTimePicker ? 'spinner' : 'inline'}
      value={props.value}
      minimumDate={props.minimumDate}
      timeZoneName={props.timeZone}
      locale={isTimePicker ? LOCALE_WITH_24_HOUR_CLOCK : props.locale}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, selectedValue) => props.onChange(selectedValue)}
      style={styles.inlinePicker}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { PickerSheet } from './PickerSheet';
import { PICKER_TIME_ZONE } from './pickerTimeZone';

/** The iOS picker is an inline view that reports every turn of a wheel, so a sheet adds the confirmation. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { initialValue, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const language = useLanguage();
  const [value, setValue] = useState(initialValue);
  return (
    <PickerSheet onConfirm={() => onConfirm(value)} onDismiss={onDismiss}>
      <DateTimePicker
        testID="date-time-picker"
        mode="datetime"
        display="spinner"
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={PICKER_TIME_ZONE}
        // iOS has no `is24Hour`; the Swiss locales use the 24-hour clock.
        locale={`${language}_CH`}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

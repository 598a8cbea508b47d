import { clamp } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/duration';
import { formatZurichTime } from '../../src/domain/time/zurichTime';
import { useFormatters } from '../../src/i18n/useFormatters';
import type { DateTimePickerProps } from '../../src/platform/datePicker/DateTimePickerProps';
import { PickerSheet } from '../../src/platform/datePicker/PickerSheet';
import { SPACING } from '../../src/theme/tokens';

/** The stand-in for the native picker, which renders nothing in a browser. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { initialValue, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { formatDay } = useFormatters();
  const [value, setValue] = useState(initialValue);
  const [hourText, minuteText] = formatZurichTime(value).split(':');
  const steppers = [
    { unit: 'day', text: formatDay(value), stepMs: DAY_MS, flex: 2 },
    { unit: 'hour', text: hourText, stepMs: HOUR_MS, flex: 1 },
    { unit: '5 minutes', text: minuteText, stepMs: 5 * MINUTE_MS, flex: 1 },
  ];

  function shiftValue(offsetMs: number): void {
    setValue(clamp(new Date(value.getTime() + offsetMs), { start: minimumDate, end: maximumDate }));
  }

  return (
    <PickerSheet onConfirm={() => onConfirm(value)} onDismiss={onDismiss}>
      <View style={styles.steppers}>
        {steppers.map(({ unit, text, stepMs, flex }) => (
          <View key={unit} style={[styles.stepper, { flex }]}>
            <IconButton
              icon="chevron-up"
              variant="filled"
              accessibilityLabel={`Previous ${unit}`}
              onPress={() => shiftValue(-stepMs)}
            />
            <Text variant="time">{text}</Text>
            <IconButton
              icon="chevron-down"
              variant="filled"
              accessibilityLabel={`Next ${unit}`}
              onPress={() => shiftValue(stepMs)}
            />
          </View>
        ))}
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', paddingBottom: SPACING.medium },
  stepper: { alignItems: 'center', gap: SPACING.medium },
});

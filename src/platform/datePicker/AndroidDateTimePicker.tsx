import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { PICKER_TIME_ZONE } from './pickerTimeZone';

const MONDAY = 1;

/** Android has no combined picker, so the date dialog is followed by the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { initialValue, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const mode = selectedDate === null ? 'date' : 'time';

  const handleValue = useEffectEvent((value: Date) => {
    if (mode === 'date') setSelectedDate(value);
    // The dialogs limit the day, but not the time of day.
    else onConfirm(clamp(value, { start: minimumDate, end: maximumDate }));
  });
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getOptions = useEffectEvent(() => ({ value: selectedDate ?? initialValue, minimumDate, maximumDate }));

  useEffect(() => {
    let isOpen = true;
    const closeWith = (handleResult: () => void): void => {
      if (isOpen) handleResult();
      isOpen = false;
    };
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => closeWith(() => handleValue(value)),
      onDismiss: () => closeWith(() => handleDismiss()),
      onError: () => closeWith(() => handleDismiss()),
    });
    return () => closeWith(() => void DateTimePickerAndroid.dismiss(mode));
  }, [mode]);

  return null;
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createI18n } from '../../../src/i18n/createI18n';
import { NativeDateTimePicker } from '../../../src/platform/datePicker/NativeDateTimePicker';

const INITIAL_VALUE = new Date('2027-01-11T07:00:00Z');
const MINIMUM_DATE = new Date('2027-01-10T07:00:00Z');
const MAXIMUM_DATE = new Date('2027-03-11T07:00:00Z');
const PICKED_DATE = new Date('2027-01-15T07:00:00Z');
const PICKED_DATE_TIME = new Date('2027-01-15T17:30:00Z');

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <NativeDateTimePicker
        initialValue={INITIAL_VALUE}
        minimumDate={MINIMUM_DATE}
        maximumDate={MAXIMUM_DATE}
        {...callbacks}
      />
    </I18nextProvider>,
  );
  return callbacks;
}

if (Platform.OS === 'ios') {
  describe('the iOS sheet', () => {
    function turnWheels(value: Date): void {
      fireEvent(screen.getByTestId('date-time-picker'), 'change', { nativeEvent: { timestamp: value.getTime() } });
    }

    test('shows Zurich time on a 24-hour clock', () => {
      renderPicker();

      expect(screen.getByTestId('date-time-picker').props).toMatchObject({
        timeZoneName: 'Europe/Zurich',
        locale: 'en_CH',
      });
    });

    test('confirms only the last value, on Done', () => {
      const { onConfirm } = renderPicker();

      turnWheels(PICKED_DATE);
      turnWheels(PICKED_DATE_TIME);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
    });

    test('is dismissed by Close', () => {
      const { onDismiss } = renderPicker();

      fireEvent.press(screen.getByRole('button', { name: 'Close' }));

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });
  });
}

if (Platform.OS === 'android') {
  describe('the Android dialogs', () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

    function getOpenDialog() {
      return openDialog.mock.lastCall?.[0];
    }

    function pickValue(value: Date): void {
      act(() =>
        getOpenDialog()?.onValueChange?.({ nativeEvent: { timestamp: value.getTime(), utcOffset: 60 } }, value),
      );
    }

    beforeEach(() => jest.clearAllMocks());

    test('ask for the date first, in Zurich time', () => {
      renderPicker();

      expect(getOpenDialog()).toMatchObject({ mode: 'date', value: INITIAL_VALUE, timeZoneName: 'Europe/Zurich' });
    });

    test('then ask for the time on that date', () => {
      renderPicker();

      pickValue(PICKED_DATE);

      expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE, is24Hour: true });
    });

    test('confirm only after the time', () => {
      const { onConfirm } = renderPicker();

      pickValue(PICKED_DATE);
      pickValue(PICKED_DATE_TIME);

      expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
    });

    test('limit a time before minimumDate', () => {
      const { onConfirm } = renderPicker();

      pickValue(MINIMUM_DATE);
      pickValue(new Date('2027-01-10T05:00:00Z'));

      expect(onConfirm).toHaveBeenCalledWith(MINIMUM_DATE);
    });

    test('are dismissed when the time dialog is cancelled', () => {
      const { onDismiss } = renderPicker();

      pickValue(PICKED_DATE);
      getOpenDialog()?.onDismiss?.();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test('close when the picker unmounts', () => {
      renderPicker();

      screen.unmount();

      expect(dismissDialog).toHaveBeenCalledWith('date');
    });
  });
}

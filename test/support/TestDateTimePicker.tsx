import { View } from 'react-native';

/** Tests choose a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export function TestDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

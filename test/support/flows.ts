import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, pressControl, typeText } from './renderApp';

/** From Home, searches a trip to the stop named `stopName`. */
export async function searchDestination(stopName = 'Thun') {
  await pressControl('Search');
  await typeText('To', stopName);
  await pressControl(stopName);
}

export async function openConnection(index = 0) {
  fireEvent.press(screen.getAllByTestId('connection')[index]);
  await advanceTime();
}

/** The departure time of each connection on the screen, from top to bottom. */
export function getDepartureTimes() {
  return screen.queryAllByTestId('connection').map((row) => within(row).getAllByText(/^\d\d:\d\d$/)[0].props.children);
}

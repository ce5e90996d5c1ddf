// The first-launch steps in the phones' component trees.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { selectAlerts } from '../../store/alerts';
import { openApp, pass } from '../../testing/openApp';

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(1000);
}

const keyboard = (event: string) =>
  act(() => void DeviceEventEmitter.emit(event, { endCoordinates: { height: 300, screenY: 500 } }));

test('the place step makes way for the keyboard, and the steps can be left with nothing chosen', async () => {
  const store = await openApp('/welcome');
  await press('Next');

  keyboard('keyboardDidShow');
  expect(screen.queryByText('Where are you?')).toBeNull();
  expect(screen.queryByTestId('welcome-next')).toBeNull();
  expect(screen.getByTestId('city-search')).toBeTruthy();
  keyboard('keyboardDidHide');
  expect(screen.getByText('Where are you?')).toBeTruthy();

  await press('Skip');
  await press(/Skip|Next/);
  await press('Done');
  expect(selectAlerts(store.getState()).welcomed).toBe(true);
  expect(screen.getByTestId('surah-1')).toBeTruthy();
});

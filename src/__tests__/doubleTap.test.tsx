import { act, fireEvent, screen } from '@testing-library/react-native';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';

/** Starts a touch, and returns true if the app keeps it from the control under it. */
function startTouch(timestamp: number, pageY = 200) {
  const { onStartShouldSetResponderCapture } = screen.getByTestId('app-root').props;
  return onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, pageY, timestamp } });
}

beforeEach(async () => {
  await launchApp(standInServices([aPlant({ name: 'Alpha' })]));
  await press('Leaderboards');
});

test('two presses of a row before it re-renders open one screen', async () => {
  const row = screen.getByRole('button', { name: /Alpha/ });

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  expect(screen.getAllByText('Plant Profile', { includeHiddenElements: true })).toHaveLength(1);
});

test.each([
  ['discards a second touch at the same point', 150, 200, true],
  ['accepts an immediate touch elsewhere', 150, 400, false],
  ['accepts a later touch at the same point', 600, 200, false],
])('a screen that has just opened %s', async (_case, timestamp, pageY, isDiscarded) => {
  startTouch(0);
  await press(/Alpha/);

  expect(startTouch(timestamp, pageY)).toBe(isDiscarded);
});

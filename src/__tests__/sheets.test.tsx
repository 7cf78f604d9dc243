import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { typeText } from '../../test/userActions';

const querySheetTitle = () => screen.queryByRole('heading', { name: 'New list' });

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(standInServices([aPlant()]));
  await press('Saved');
  await press('New list');
});

test('an open sheet hides the screen under it from screen readers', () => {
  expect(screen.queryByLabelText('Stats')).toBeNull();
});

test('Android’s Back button closes a sheet', async () => {
  const [, handleBackPress] = jest.mocked(BackHandler.addEventListener).mock.lastCall;

  await act(async () => expect(handleBackPress()).toBe(true));

  expect(querySheetTitle()).toBeNull();
});

test('VoiceOver’s escape gesture closes a sheet', () => {
  fireEvent(querySheetTitle(), 'accessibilityEscape');

  expect(querySheetTitle()).toBeNull();
});

test('a screen reader announces the error of a field', async () => {
  await typeText('Name', 'x'.repeat(61));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Name: .*60/),
  );
});

import { act, screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { getTitles } from './helpers';

afterEach(() => jest.useRealTimers());

test('a long table shows a spinner until its name index is complete, then the sorted rows', async () => {
  const plants = Array.from({ length: 2000 }, (_, index) => aPlant({ name: `Site ${index}` }));
  await launchApp(standInServices([...plants, aPlant({ name: 'Aachen', capacityMw: 1 })]));
  jest.useFakeTimers();

  await press('Table');
  await press('Sort by name');
  expect(screen.getByLabelText('Sorting by name')).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(getTitles('table-row')[0]).toBe('Aachen');
});

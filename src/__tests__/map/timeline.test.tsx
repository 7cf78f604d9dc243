import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aPlant, createPlantWithUnits, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { getMarkerNames, pressText } from './helpers';

const PLANTS = [
  createPlantWithUnits(
    [
      { status: 'retired', capacityMw: 600, startYear: 1970, retiredYear: 2001 },
      { status: 'retired', capacityMw: 400, startYear: 1980, retiredYear: 2020 },
    ],
    { name: 'Old Coal' },
  ),
  aPlant({ name: 'Undated Dam', ...IN.india, fuel: 'hydro', capacityMw: 70, commissionYear: null }),
  aPlant({
    name: 'New Reactor',
    ...IN.china,
    fuel: 'nuclear',
    status: 'construction',
    commissionYear: 2030,
  }),
];

const slideToYear = (year) =>
  act(async () => fireEvent(screen.getByLabelText('Year'), 'valueChange', year));

beforeEach(() => launchApp(standInServices(PLANTS)));

test('a past year shows and totals the units that ran then', async () => {
  await slideToYear(2010);
  expect(getMarkerNames()).toEqual(['Old Coal']);
  expect(screen.getByTestId('map-summary')).toHaveTextContent('1 plant400 MW operating');
});

test('a past year says how much is undated', async () => {
  await slideToYear(2022);
  expect(screen.getByTestId('year-heading')).toHaveTextContent('2022Year’s endOmits 70 MW undated');
});

test('a future year is marked as an outlook, and has the plants that open by then', async () => {
  await slideToYear(2030);
  expect(screen.getByTestId('year-heading')).toHaveTextContent(/^2030Outlook/);
  expect(getMarkerNames()).toEqual(['New Reactor', 'Undated Dam']);
});

test('the method of a past year’s total names what the year omits', async () => {
  await slideToYear(2010);
  await press('400 MW operating');
  expect(screen.getByTestId('basis-sheet')).toHaveTextContent(
    /^400 MWEnd of 2010.*Omits 70 MW undated, and oil and gas closed before 2020\./,
  );
});

test('the method of a future year’s total gives the outlook’s assumptions', async () => {
  await slideToYear(2030);
  await press('Table');
  await press('1,070 MW');
  expect(screen.getByTestId('basis-sheet')).toHaveTextContent(
    /Outlook for 2030.*runs 5 more years.*not a forecast/,
  );
});

test('the CO₂ total of another year is cited as being at today’s rates', async () => {
  await slideToYear(2010);
  await press('CO₂', 'radio');
  await press(/CO₂ a year/);
  expect(screen.getByRole('heading', { name: 'Annual CO₂ at today’s rates' })).toBeOnTheScreen();
});

test('one tap returns to today', async () => {
  await slideToYear(2010);
  await press('Today');
  expect(getMarkerNames()).toEqual(['Undated Dam']);
});

test('a plant’s card has its capacity in the year', async () => {
  await slideToYear(2010);
  await pressText('Old Coal');
  expect(screen.getByTestId('preview-card')).toHaveTextContent(/End of 2010400 MW/);
});

test('the native slider has a label and a value for screen readers', async () => {
  await slideToYear(2012);
  expect(screen.UNSAFE_getByType(Slider).props).toMatchObject({
    accessibilityLabel: 'Year',
    accessibilityValue: { text: '2012' },
  });
});

test('the table’s slider gives each row its capacity and age in the year', async () => {
  await press('Table');
  await slideToYear(2000);
  expect(screen.getByTestId('table-row')).toHaveTextContent(/Old Coal.*1,000 MW.*30 yrEstimated$/);
});

describe('playback', () => {
  const getSliderYear = () => screen.UNSAFE_getByType(Slider).props.value;
  const waitOneStep = () => act(() => new Promise((resolve) => setTimeout(resolve, 450)));

  beforeEach(() => press('Play through the years'));

  test('steps through the years from the start', async () => {
    expect(await screen.findByText('2002')).toBeOnTheScreen();
  });

  test('stays on its year when paused', async () => {
    await press('Pause');
    const pausedYear = getSliderYear();
    await waitOneStep();
    expect(getSliderYear()).toBe(pausedYear);
  });
});

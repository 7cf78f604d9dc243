import { fireEvent, screen } from '@testing-library/react-native';
import { listCriteria, describeFilter } from '../../../domain/query/criteria';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { typeText } from '../../../test/userActions';
import { getMarkerNames, SCATTERED_PLANTS } from './helpers';

describe('the filter sheet', () => {
  beforeEach(async () => {
    await launchApp(standInServices(SCATTERED_PLANTS));
    await press('Filters');
  });

  test('takes several countries from a searched list', async () => {
    await press('Choose countries');
    await press('Germany');
    await typeText('Search countries', 'pol');
    await press('Poland');
    await press('Done');
    expect(screen.getByText('Show 3 plants')).toBeOnTheScreen();
  });

  test('shows retired plants when asked', async () => {
    await press('Retired');
    await press('Operating');
    await press('Show 1 plant');
    expect(getMarkerNames()).toEqual(['Deccan Coal']);
  });

  test('does not offer "Other status" when no plant has it', () => {
    expect(screen.queryByText('Other status')).toBeNull();
  });

  test('reads a capacity as people type it, and includes both ends', async () => {
    await typeText('Minimum MW', '2,000');
    await typeText('Maximum MW', ' 2 500 ');
    await press('Show 2 plants');
    expect(getMarkerNames()).toEqual(['Prairie Gas', 'Rhine Coal']);
  });

  test('leaves out plants of unknown year once a year is set', async () => {
    await typeText('To year', '1990');
    await press('Show 2 plants');
    expect(getMarkerNames()).toEqual(['Arctic Coal', 'Rhine Coal']);
  });

  test('validates an incomplete year only on blur', async () => {
    fireEvent(screen.getByLabelText('To year'), 'focus');
    await typeText('To year', '19');
    expect(screen.queryByText('Enter a year, such as 1990')).toBeNull();

    fireEvent(screen.getByLabelText('To year'), 'blur');
    expect(screen.getByText('Enter a year, such as 1990')).toBeOnTheScreen();
    expect(screen.getByText('Show 5 plants')).toBeOnTheScreen();
  });

  test('shows an error for a capacity that is not a number', async () => {
    await typeText('Minimum MW', 'lots');

    expect(screen.getByText('Enter a number, such as 500')).toBeOnTheScreen();
  });

  test('shows an error for a reversed range', async () => {
    await typeText('From year', '2000');
    await typeText('To year', '1990');

    expect(screen.getByText('This is before the first year')).toBeOnTheScreen();
    expect(screen.getByText('No plants match')).toBeOnTheScreen();
  });

  test('reads a year in the digits of any script', async () => {
    await typeText('From year', '٢٠١٠');

    expect(screen.getByText('Show 1 plant')).toBeOnTheScreen();
  });

  test('clears valid and invalid text on Reset', async () => {
    await typeText('Minimum MW', 'lots');
    await typeText('From year', '2000');

    await press('Reset');

    expect(screen.getByLabelText('Minimum MW')).toHaveDisplayValue('');
    expect(screen.getByText('Show 5 plants')).toBeOnTheScreen();
  });
});

describe('with regions, groups, technologies and batteries in the dataset', () => {
  beforeEach(async () => {
    const region = { id: 'tx', name: 'Texas', countryCode: 'USA' };
    const plants = [
      aPlant({ name: 'Texan', ...IN.usa, region, fuel: 'storage', technologies: ['Battery'] }),
      aPlant({ name: 'At sea', ...IN.china, fuel: 'wind', technologies: ['Offshore wind'] }),
      aPlant({ name: 'German' }),
      aPlant({ name: 'Unusual', ...IN.india, status: 'other' }),
    ];
    const countryGroups = [{ id: 'eu', name: 'EU', countryCodes: ['DEU'] }];
    await launchApp(standInServices(plants, { countryGroups, batteryCountryCodes: ['USA'] }));
  });

  test.each([
    [['EU'], 'German'],
    [['Choose regions', /Texas/, 'Done'], 'Texan'],
    [['Choose technologies', /Offshore wind/, 'Done'], 'At sea'],
    [['Other status', 'Operating'], 'Unusual'],
  ])('pressing %p leaves only %s', async (controlNames, expectedName) => {
    for (const name of ['Filters', ...controlNames, 'Show 1 plant']) await press(name);
    expect(getMarkerNames()).toEqual([expectedName]);
  });

  test.each([
    [['Add filter: Storage']],
    [['Filters', 'Choose technologies', /Battery/, 'Done', 'Show 1 plant']],
  ])('after %p, the total names the countries that it covers', async (controlNames) => {
    for (const name of controlNames) await press(name);
    expect(screen.getByText(/Battery lists cover only: United States/)).toBeOnTheScreen();
  });
});

test('the fuel chips keep their order when one is chosen', async () => {
  await launchApp(standInServices(SCATTERED_PLANTS));
  await press('Add filter: Hydro');
  const labels = screen.getAllByLabelText(/ filter: /).map(({ props }) => props.accessibilityLabel);
  expect(labels.slice(0, 3)).toEqual([
    'Add filter: Coal',
    'Add filter: Gas',
    'Remove filter: Hydro',
  ]);
});

test('a filter that matches nothing can be reset from the map', async () => {
  await launchApp(standInServices(SCATTERED_PLANTS));
  await press('Add filter: Nuclear');
  expect(getMarkerNames()).toEqual([]);
  await press('Reset filters');
  expect(getMarkerNames()).toHaveLength(5);
});

test.each([
  [{ scope: { label: 'My list', plantIds: [] } }, 'My list'],
  [{ fuels: ['wave_tidal'] }, 'Wave and tidal'],
  [{ countryCodes: ['POL'] }, 'Poland'],
  [{ capacityMw: { min: 0, max: null } }, '0 MW or more'],
  [{ capacityMw: { min: null, max: 0.5 } }, 'Up to 0.5 MW'],
  [{ capacityMw: { min: 100, max: 1000 } }, '100–1,000 MW'],
  [{ commissionYear: { min: null, max: 1989 } }, 'Built 1989 or earlier'],
  [{ commissionYear: { min: 2020, max: 2020 } }, 'Built in 2020'],
  [{ year: 2035 }, 'Outlook for 2035'],
  [{ statuses: [] }, 'Any status'],
  [{ statuses: ['retired', 'operating'] }, 'Operating or retired'],
])('%j has a chip named %s that removes it', (change, label) => {
  const dataset = datasetOf(SCATTERED_PLANTS);
  const filter = { ...DEFAULT_FILTER, ...change };
  expect(describeFilter(dataset, filter)).toBe(label);
  expect({ ...filter, ...listCriteria(dataset, filter)[0].removal }).toEqual(DEFAULT_FILTER);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { press, returnToForeground } from '../../../test/launchApp';
import { exportRows } from '../../../test/userActions';
import { expectTexts, openScreen } from './helpers';

describe('a board of plants', () => {
  test('can be narrowed to a technology', async () => {
    await openScreen('Leaderboards', 'Fuel: All fuels');
    fireEvent.changeText(screen.getByPlaceholderText('Search fuels'), 'offshore');
    await press(/Offshore wind/);

    expectTexts('plant-row', /Gulf.*200 MW/);
  });

  test('keeps its area on another board', async () => {
    await openScreen('Leaderboards', 'Area: World');
    fireEvent.changeText(screen.getByPlaceholderText('Search areas'), 'germany');
    await press(/Germany/);
    await press('Oldest');

    expectTexts('plant-row', /Rhine.*1990/, /Breeze.*2018/);
  });

  test('says so when no plant qualifies', async () => {
    await openScreen('Leaderboards', 'Fuel: All fuels', 'Nuclear');

    expect(screen.getByText('No plant to rank')).toBeOnTheScreen();
  });

  test('names the basis of each plant’s CO₂', async () => {
    await openScreen('Leaderboards', 'Polluting plants');

    expectTexts('plant-row', /Rhine.*4\.38 MtReported 2025$/, /Peaker.*749 ktEstimated$/);
  });
});

describe('Cleanest', () => {
  test('exports whole-country figures for the countries with statistics', async () => {
    const services = await openScreen('Leaderboards', 'Cleanest countries');

    expect(await exportRows(services)).toMatchObject([
      { rank: '1', countryCode: 'USA', co2TPerMwh: '0.3' },
      { rank: '2', countryCode: 'DEU', co2TPerMwh: '0.75', totalMw: '2500' },
    ]);
  });

  test('shades a map by intensity', async () => {
    await openScreen('Leaderboards', 'Cleanest countries', 'Show as map');

    expectTexts('area:USA', /#EFC05A/);
    expectTexts('area:DEU', /#70342A/);
  });
});

describe('Transition', () => {
  const openTransition = (...path: string[]) => openScreen('Stats', 'Transition', ...path);

  test('keeps the rank of a searched country', async () => {
    await openTransition();

    fireEvent.changeText(screen.getByPlaceholderText('Find a country'), 'united');

    expectTexts('country-row', /^2United States/);
  });

  test('expands a score into its three parts', async () => {
    await openTransition('Parts of the score of Germany');

    expectTexts('score:renewable', /30\.0of 50/);
    expectTexts('score:notCoal', /18\.0of 30/);
    expectTexts('score:newRenewable', /since 2018.*20\.0of 20/);
  });

  test('is recomputed when the year changes while it is open', async () => {
    const { now } = await openTransition();

    now.mockReturnValue(new Date(2028, 0, 1));
    await returnToForeground();

    expectTexts('country-row', /Germany.*48\.0$/, /United States/);
  });

  test('shows the row of a country that is tapped on its map', async () => {
    await openTransition('Show as map');

    fireEvent.press(screen.getByTestId('area:DEU'));

    expectTexts('country-row', /^1Germany.*68\.0$/);
  });

  test('ranks the pace of change', async () => {
    await openTransition('Pace');

    expectTexts('country-row', /^1Germany1,000 in 2014, 750 in 2024−250 g\/kWh$/);
  });
});

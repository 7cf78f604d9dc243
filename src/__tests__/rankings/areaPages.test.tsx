import { screen } from '@testing-library/react-native';
import { exportRows } from '../../../test/userActions';
import { expectTexts, openScreen } from './helpers';

const openCountry = (...path: (string | RegExp)[]) =>
  openScreen('Leaderboards', 'Polluting countries', ...path);

const openTexas = (...path: (string | RegExp)[]) => openCountry(/United States/, /^Texas/, ...path);

describe('Stats', () => {
  test('shows the whole world beside the listed plants', async () => {
    await openScreen('Stats');

    expectTexts('figure:Capacity', /^3,200 MW.*Listed plants/);
    expectTexts('figure:Whole-world capacity', /^3,700 MW/);
    expectTexts('figure:Whole-world CO₂', /^7 Mt/);
  });

  test('counts what operates', async () => {
    await openScreen('Stats');

    expectTexts('fact:Operating plants', /6 of 7$/);
    expectTexts('fact:Countries and areas', /s3With an operating plant$/);
    expectTexts('fact:Fuel types', /s5$/);
  });

  test('opens the plants of a fuel', async () => {
    await openScreen('Stats', /^Wind$/);

    expectTexts('table-totals', /^2Plants1,200 MW/);
  });

  test('opens the countries that add up to the whole world’s CO₂', async () => {
    await openScreen('Stats', 'In detail');

    expectTexts('subarea-row', /^Germany.*6 Mt$/, /^United States.*900 kt$/, /100 kt$/, /0 t$/);
  });
});

describe('a country’s page', () => {
  test('leads with the whole country’s generation, intensity and CO₂', async () => {
    await openCountry(/Germany/);

    expectTexts('figure:Generation', /^8 TWh.*Ember 2024/);
    expectTexts('figure:Carbon intensity', /^750 g\/kWh/);
    expectTexts('figure:CO₂ a year', /^6 Mt/);
  });

  test('opens the terms of its CO₂', async () => {
    await openCountry(/Germany/, /^6 Mt/);

    expectTexts('basis-sheet', /Coal: 6 TWh × 1 t\/MWh = 6 Mt/);
  });

  test('splits its capacity into listed and unlisted', async () => {
    await openCountry(/Germany/);

    expectTexts('fact:Total capacity', /2,500 MW/);
    expectTexts('fact:Listed plants', /2,000 MW/);
    expectTexts('fact:Not listed one by one', /500 MW/);
    expectTexts('fuel:wind', /1,500 MW60%1,000 MW listed one by one$/);
  });

  test('exports the years of a chart', async () => {
    const services = await openCountry(/Germany/, 'Share chart: Generation by fuel');

    expect(await exportRows(services)).toMatchObject([
      { area: 'Germany', year: '2014', coalTwh: '8', intensityGPerKwh: '1000' },
      { area: 'Germany', year: '2024', coalTwh: '6', intensityGPerKwh: '750' },
    ]);
  });

  test('has a score but no rank without national statistics', async () => {
    await openCountry(/Paraguay/);

    expectTexts('fact:Transition score', /80\.0 of 100Listed plants/);
    expect(screen.getByText('Not ranked: no recent national statistics')).toBeVisible();
  });

  test.each([
    [/Germany/, 1],
    [/Paraguay/, 0],
  ])('of %s has %i links to a live grid', async (countryName, linkCount) => {
    await openCountry(countryName);

    expect(screen.queryAllByLabelText('Live grid')).toHaveLength(linkCount);
  });
});

describe('a region’s page', () => {
  test('adds up its listed plants', async () => {
    await openTexas();

    expectTexts('figure:Capacity', /^800 MW.*Listed plants/);
    expectTexts('plant-row', /Peaker/, /Gulf/, /Cells/);
  });

  test('opens what is under construction', async () => {
    await openTexas('Under construction');

    expectTexts('table-totals', /^1Plant300 MW/);
  });

  test('links to its live zone', async () => {
    await openTexas();

    expect(screen.getByLabelText('Live grid: Texas')).toBeVisible();
  });
});

describe('a comparison of countries', () => {
  const openPicker = (...path: (string | RegExp)[]) =>
    openScreen('Stats', 'Countries', 'Choose countries', ...path);

  test('reads out a group beside countries', async () => {
    await openPicker(/G2/, 'Done', 'CO₂');

    expectTexts('legend:Germany', /6 Mt$/);
    expectTexts('legend:G2', /6\.9 Mt$/);
  });

  test('refuses a fifth area', async () => {
    await openPicker(/G2/, /World/);

    expect(screen.getByText(/Remove one first/)).toBeVisible();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });
});

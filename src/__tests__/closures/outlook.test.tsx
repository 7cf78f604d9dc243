import { screen } from '@testing-library/react-native';
import { press } from '../../../test/launchApp';
import { exportRows, addPlants, createList, openPlantProfile } from '../../../test/userActions';
import { expectText, openScreen, selectNextYear } from './helpers';

describe('the outlook', () => {
  test('lists what closes in the year that is selected on the chart', async () => {
    await openScreen('Stats', 'Outlook');

    await selectNextYear();

    expectText('fact:Closes in 2028', /300 MW$/);
    expectText('plant-row', /Lignite.*300 MW$/);
  });

  test('includes planned units on request', async () => {
    await openScreen('Stats', 'Outlook');
    expectText('figure:In 2050', /^1,100 MW/);

    await press('Include planned units');

    expectText('figure:In 2050', /^1,800 MW/);
  });

  test('cites a figure with the assumed life that gave it', async () => {
    const { copyText } = await openScreen('Stats', 'Outlook', 'Typical life', '−10', 'Done');

    await press(/In 2050/);
    await press('Copy citation');

    expect(copyText.mock.calls[0][0]).toContain(
      'World (life −10 years, without planned units). In 2050: 600 MW (Outlook).',
    );
  });

  test('marks a country’s coal exit, with the MW that run past it', async () => {
    await openScreen('Stats', 'Outlook', 'Area: World', /^Germany/);

    expect(screen.getByLabelText(/A line at 2038 marks Coal exit 2038/)).toBeVisible();
    expectText('fact:Coal still running after 2038', /2038500 MW/);
  });

  test('opens the plants behind committed CO₂', async () => {
    await openScreen('Stats', 'Outlook', 'CO₂', /^Under construction/);

    expectText('plant-row', /Newbuild.*105 Mt/);
  });

  test('exports a row for each year and fuel', async () => {
    const rows = await exportRows(await openScreen('Stats', 'Outlook'));

    expect(rows).toHaveLength(102);
    expect(rows.find(({ year, fuel }) => year === '2029' && fuel === 'coal')).toMatchObject({
      capacityMw: '1300',
      addedMw: '600',
      estimatedAddedMw: '600',
      annualCo2T: '5694000',
    });
  });

  test('covers the map’s filter', async () => {
    await openScreen(/^Gas$/, 'Outlook for these plants');

    expectText('figure:Operating', /^99 MW/);
  });

  test('opens from the map’s table', async () => {
    await openScreen(/^Gas$/, 'Table', 'Outlook for these plants');

    expectText('figure:Operating', /^99 MW/);
  });

  test('covers a saved list', async () => {
    await openScreen();
    await createList('Projects');
    await addPlants('Newbuild');

    await press('Outlook');

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeVisible();
    expectText('fact:Unbuilt, with no date', /600 MWAssumed to open in 2029/);
  });

  test('covers a company by equity share', async () => {
    await openScreen();
    await openPlantProfile('Lignite');

    await press(/Acme/);
    await press(/^Outlook/);

    expectText('figure:Operating', /^400 MW/);
  });
});

describe('Being built', () => {
  test('opens a country’s planned units in the table', async () => {
    await openScreen('Stats', 'Being built', 'Planned', 'By country', /India/);

    expectText('table-totals', /^1Plant700 MW/);
  });

  test('opens a company’s plants by equity share', async () => {
    await openScreen('Stats', 'Being built', 'By company');
    expectText('part-row', '1Acme240 MW');

    await press(/Acme/);

    expectText('plant-row', /Newbuild.*240 MW/);
  });

  test('says so when nothing is listed', async () => {
    await openScreen('Stats', 'Being built', 'Fuel: All fuels', 'Nuclear');

    expect(screen.getByText('Nothing under construction is listed')).toBeOnTheScreen();
  });

  test('exports its rows', async () => {
    const services = await openScreen('Stats', 'Being built');

    expect(await exportRows(services)).toMatchObject([
      { fuel: 'coal', capacityMw: '600', status: 'construction' },
    ]);
  });
});

import { screen } from '@testing-library/react-native';
import { press, returnToForeground } from '../../../test/launchApp';
import { exportRows, typeText } from '../../../test/userActions';
import { expectText, openScreen, selectNextYear } from './helpers';

describe('Retiring Soon', () => {
  test('gives a row’s announced dates before its estimate', async () => {
    await openScreen('Stats', 'Retiring Soon', 'All countries', 'Germany', 'Done');

    expectText('plant-row', /500 MWof 1,000 MW500 MW announced 2025 to 2028est\. 2022 to 2030/);
  });

  test('moves a plant to the last group when the year changes while it is open', async () => {
    const services = await openScreen('Stats', 'Retiring Soon');
    expectText('retirement-summary', /^599 MW.*2Plants/);

    services.now.mockReturnValue(new Date(2028, 0, 1));
    await returnToForeground();

    expectText('retirement-summary', /^399 MW.*2Plants/);
    expect(screen.getByText(/^1 plant · 300 MW\sTheir first unit is over 5 years/)).toBeVisible();
  });

  test('follows the selected bar with its total', async () => {
    await openScreen('Stats', 'Retiring Soon', 'Announced');

    await selectNextYear();

    expectText('fact:Plants due in 2029', /20290 MW$/);
  });

  test('opens the plants of the first year that has a closure', async () => {
    await openScreen('Stats', 'Retiring Soon', 'Announced');

    await press(/^Plants due in 2028/);

    expectText('plants-total', '1 plant · 300 MW');
  });

  test('shares its chart with the title, basis and source', async () => {
    await openScreen('Stats', 'Retiring Soon', 'Share chart: Estimated retirements by year');

    expectText(
      'summary-card',
      /^Estimated retirements by year.*estimated from age.*Test Publisher/,
    );
  });

  test('shows an empty state when no plant matches', async () => {
    await openScreen('Stats', 'Retiring Soon', 'All fuels', 'Nuclear', 'Done');

    expect(screen.getByText('No plant is near its typical life')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('lists a passed date apart, outside the announced total', async () => {
    await openScreen('Stats', 'Retiring Soon', 'Announced', 'Hide Upcoming');

    expectText('retirement-summary', /^300 MWDue 2027 to 2032/);
    expectText('plant-row', /200 MWof 1,000 MWAnnounced 20252 years ago · A$/);
  });

  test('exports each closure with its year, MW and group', async () => {
    const services = await openScreen('Stats', 'Retiring Soon', 'Announced');

    expect(await exportRows(services)).toMatchObject([
      {
        retirementYear: '2028',
        yearsRemaining: '1',
        retiringMw: '300',
        retirementGroup: 'upcoming',
      },
      { retirementYear: '2025', yearsRemaining: '-2', retiringMw: '200', retirementGroup: 'past' },
    ]);
  });
});

describe('the coal phase-out', () => {
  const openCoal = (...path: (string | RegExp)[]) =>
    openScreen('Stats', 'Transition', 'Coal phase-out', ...path);

  test('finds a country, with its announced and estimated closures', async () => {
    await openCoal();

    await typeText('Find a country', 'germ');

    expectText('country-row', /^1Germany1,000 MW300 MW announced to close\sEst\. 500 MW /);
  });

  test('sorts by coal under construction', async () => {
    await openCoal('Being built');

    expect(screen.getByRole('button', { name: 'India' })).toHaveTextContent(
      /^1India600 MW700 MW planned/,
    );
  });

  test('opens the plants of a country’s figure', async () => {
    await openCoal('Operating coal of Germany: 1,000 MW', /^Announced date passed/);

    expectText('plants-total', '1 plant · 200 MW');
    expectText('plant-row', /Lignite.*Germany200 MW/);
  });

  test('exports a row for each country that has, plans or had coal', async () => {
    const services = await openCoal();

    expect(await exportRows(services)).toMatchObject([
      { countryCode: 'DEU', retiringMw: '500', announcedPassedMw: '200', phaseOutYear: '2038' },
      { countryCode: 'IND', constructionMw: '600', plannedMw: '700' },
      { countryCode: 'POL', operatingMw: '0', lastClosedYear: '2024' },
    ]);
  });

  test('links to the coal panel of a country that has closed its last plant', async () => {
    await openCoal('Poland · 2024', /^Plants retired in 2024/);

    expectText('plants-total', '1 plant · 1,000 MW');
  });
});

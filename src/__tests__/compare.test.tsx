import { screen } from '@testing-library/react-native';
import { aPlant } from '../../test/fixtures/plants';
import { createReportedFactors } from '../../test/fixtures/savedItems';
import { launchApp, press } from '../../test/launchApp';
import { readCsv } from '../../test/readCsv';
import { standInServices } from '../../test/standIns/services';
import { addPlants } from '../../test/userActions';

const PLANTS = [
  aPlant({
    name: 'Alpha',
    capacityMw: 1000,
    commissionYear: 2017,
    factors: createReportedFactors(),
  }),
  aPlant({ name: 'Bravo', capacityMw: 500, commissionYear: null }),
];

let services: ReturnType<typeof standInServices>;

const getCellLabels = (measure: string) =>
  screen
    .getAllByTestId(`compared:${measure}`)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

beforeEach(async () => {
  services = standInServices(PLANTS);
  await launchApp(services);
  await press('Saved');
  await press('Compare');
  await addPlants('Alpha', 'Bravo');
});

test.each([
  ['Capacity', ['Alpha, 1,000 MW', 'Bravo, 500 MW']],
  ['Age', ['Alpha, 10 years', 'Bravo, Unknown']],
  ['Annual CO₂', ['Alpha, 4.38 Mt, Reported 2025', 'Bravo, 2.19 Mt, Estimated']],
  ['Lifetime CO₂', ['Alpha, 43.8 Mt, 10 years at today’s rate', 'Bravo, Unknown']],
])('the %s row has a cell for each plant', (measure, expectedLabels) => {
  expect(getCellLabels(measure)).toEqual(expectedLabels);
});

test('an annual figure opens its basis', async () => {
  await press(/Alpha, 4\.38 Mt/);

  expect(screen.getByTestId('basis-sheet')).toHaveTextContent(/Alpha · Reported 2025/);
});

test('adding a plant twice changes nothing', async () => {
  await addPlants('Alpha');

  expect(getCellLabels('Capacity')).toEqual(['Alpha, 1,000 MW', 'Bravo, 500 MW']);
});

test('with one plant left, the screen asks for another', async () => {
  await press('Remove Bravo');

  expect(screen.getByText('Add one more plant')).toBeVisible();
});

test('the tray shows the Compare set on the tabs', async () => {
  await press('Back');

  expect(screen.getByTestId('compare-tray')).toHaveTextContent(/Compare 2 plantsAlpha · Bravo/);
});

test('a saved comparison opens after a restart', async () => {
  await press('Save');
  await press('Save comparison');
  screen.unmount();

  await launchApp(services);
  await press('Saved');
  await press('Alpha vs Bravo');

  expect(getCellLabels('Capacity')).toEqual(['Alpha, 1,000 MW', 'Bravo, 500 MW']);
});

test('the CSV export adds age and lifetime columns', async () => {
  await press('Export CSV');

  expect(readCsv(services.sharing.shareCsv.mock.calls[0][0])).toMatchObject([
    { name: 'Alpha', ageYears: '10', lifetimeCo2T: '43800000' },
    { name: 'Bravo', ageYears: '', lifetimeCo2T: '' },
  ]);
});

test('the summary card has the names, figures, bases, date and source', async () => {
  await press('Share');

  expect(screen.getByTestId('summary-card')).toHaveTextContent(
    /Alpha.*4\.38 MtReported 2025.*10 years at today’s rate.*Bravo.*Unknown2\.19 MtEstimatedUnknown.*15 Jun 2027.*Test Publisher/,
  );
});

test('the summary image is shared under the name of the comparison', async () => {
  await press('Share');
  await press('Share image');

  expect(services.sharing.shareImage.mock.calls[0][1]).toBe('wattglobe-alpha-vs-bravo.png');
});

test('a failed share is reported', async () => {
  services.sharing.shareImage.mockRejectedValue(new Error('ENOSPC'));

  await press('Share');
  await press('Share image');

  expect(screen.getByText('The image could not be shared. Try again.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { CITED_SOURCES, REPORTED_FACTORS } from '../../test/fixtures/citedSources';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { openPlantProfile } from '../../test/userActions';

async function openReportedPlant() {
  const plant = aPlant({ name: 'Barry', factors: REPORTED_FACTORS });
  const services = standInServices([plant], { sources: CITED_SOURCES });
  await launchApp(services);
  await openPlantProfile('Barry');
  return services;
}

test('a headline figure opens its method, source, release and licence', async () => {
  await openReportedPlant();

  await press('CO₂ a year');

  expect(screen.getByTestId('basis-sheet')).toHaveTextContent(
    /4\.38 Mt.*Reported 2023.*public registry.*eGRID2023.*EPA, June 2025.*Public domain/,
  );
});

test('the copied citation has the figure and the dataset version', async () => {
  const { copyText } = await openReportedPlant();

  await press('CO₂ a year');
  await press('Copy citation');

  expect(copyText.mock.calls[0][0]).toMatch(
    /^Barry\. CO₂ a year: 4\.38 Mt \(Reported 2023\)\. Wattglobe dataset [0-9a-f]{12} /,
  );
});

test('the map’s total has a citation', async () => {
  const services = standInServices([aPlant()]);
  await launchApp(services);

  await press('1,000 MW operating');
  await press('Copy citation');

  expect(services.copyText.mock.calls[0][0]).toMatch(
    /^All operating plants\. Capacity: 1,000 MW \(Listed plants\)\. .*Test Publisher/,
  );
});

test('a citation that cannot be copied shows an error', async () => {
  const { copyText } = await openReportedPlant();
  copyText.mockRejectedValue(new Error('The clipboard is unavailable'));

  await press('CO₂ a year');
  await press('Copy citation');

  expect(screen.getByText(/could not be copied/)).toBeOnTheScreen();
});

test('the image of a plant credits its registry as well as its plant list', async () => {
  await openReportedPlant();

  await press('Share');

  expect(screen.getByTestId('summary-card')).toHaveTextContent(
    /Test Publisher \(CC0\).*EPA \(Public domain\): eGRID2023, June 2025/,
  );
});

test('the image of a ranking has its title, top ten rows, date and source', async () => {
  const plants = Array.from({ length: 11 }, (_, index) =>
    aPlant({ name: `Plant ${index + 1}`, capacityMw: 1100 - 100 * index }),
  );
  await launchApp(standInServices(plants));
  await press('Leaderboards');

  await press('Share ranking');

  expect(screen.getByTestId('summary-card')).toHaveTextContent(
    /^Largest plants.*Plant 1.*1,100 MW.*Plant 10.*200 MWWattglobe15 Jun 2027.*Test Publisher/,
  );
});

test('the image of a chart has its title, subject, units, date and source', async () => {
  await launchApp(standInServices([aPlant()]));
  await press('Stats');

  await press('Share chart: Capacity by fuel');

  expect(screen.getByTestId('summary-card')).toHaveTextContent(
    /^Capacity by fuelWorld.*1,000 MW.*15 Jun 2027.*Test Publisher/,
  );
});

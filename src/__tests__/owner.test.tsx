import { fireEvent, screen } from '@testing-library/react-native';
import type { Plant } from '../../domain/model/plant';
import { aPlant, contentOf, IN } from '../../test/fixtures/plants';
import { launchApp, press, returnToForeground } from '../../test/launchApp';
import { readCsv } from '../../test/readCsv';
import { standInServices } from '../../test/standIns/services';
import { typeSearchQuery } from '../../test/userActions';

const createStakes = (sharePct: number | null, name = 'Acme SA') => [{ name, sharePct }];

const PLANTS = [
  aPlant({ name: 'Łódź', ...IN.poland, parents: createStakes(50) }),
  aPlant({
    name: '=Breeze',
    ...IN.brazil,
    fuel: 'wind',
    capacityMw: 200,
    owners: createStakes(null),
  }),
  aPlant({ name: 'Closed', status: 'retired', owners: createStakes(100) }),
  aPlant({ name: 'Other', owners: createStakes(100, 'Acme Solar SA') }),
];

async function openAcme(plants: Plant[] = PLANTS) {
  const services = standInServices(plants);
  await launchApp(services);
  await typeSearchQuery('acme');
  await press('Acme SA');
  return services;
}

test('an owner’s page gives MW and CO₂ whole and by share, and says what has no share', async () => {
  await openAcme();
  expect(screen.getByText('2 operating plants in 2 countries')).toBeVisible();
  expect(screen.getByTestId('measure:Whole plants')).toHaveTextContent(/1,200 MW.*4.38 Mt/);
  expect(screen.getByTestId('measure:By its stated share')).toHaveTextContent(/500 MW.*2.19 Mt/);
  expect(screen.getByText(/^No share is stated for 1 plant \(200 MW\)/)).toBeVisible();
  expect(screen.getByTestId('fuel:wind')).toHaveTextContent(/200 MW17%/);
  expect(screen.getByRole('button', { name: 'Acme Solar SA' })).toBeVisible();

  await press('All plants (3)');
  expect(screen.getByRole('button', { name: /Łódź/ })).toHaveTextContent(/50% as parent/);
  expect(screen.getByRole('button', { name: /Breeze/ })).toHaveTextContent(/no share stated/);
  expect(screen.getByRole('button', { name: /Closed/ })).toHaveTextContent(/Retired/);
});

test('with no share stated at all, no figure is given by share', async () => {
  await openAcme([PLANTS[1]]);
  expect(screen.queryByText('By its stated share')).toBeNull();
  expect(screen.getByText(/state no share for this company/)).toBeVisible();
});

test.each([
  ['its operating plants', PLANTS, /^2 plants1,200 MW/],
  ['its closed plants, if it has no others', PLANTS.slice(2), /^1 plant1,000 MW$/],
])('the map opens on %s', async (_, plants, summary) => {
  await openAcme(plants);
  await press('Show on map');
  expect(screen.getByTestId('map-summary')).toHaveTextContent(summary);
});

test('a page whose owner is gone from a new dataset says so', async () => {
  const services = await openAcme();
  services.api.publish(contentOf([aPlant()]));
  services.now.mockReturnValue(new Date('2027-07-15T12:00:00Z'));
  await returnToForeground();
  expect(await screen.findByText('Owner no longer in dataset')).toBeVisible();
});

describe('an export', () => {
  test('reaches the share sheet as a file that Excel reads, with each plant’s share', async () => {
    const { sharing } = await openAcme();
    await press('Export CSV');
    const [text, fileName] = sharing.shareCsv.mock.calls[0];
    expect(fileName).toBe('wattglobe-acme-sa.csv');
    expect(text).toMatch(/^\uFEFFid,name,/);
    expect(readCsv(text)).toMatchObject([
      { name: 'Łódź', role: 'parent', shareCapacityMw: '500', shareAnnualCo2T: '2190000' },
      { name: "'=Breeze", lat: '-12', sharePct: '', shareCapacityMw: '' },
      { name: 'Closed', sharePct: '100', shareAnnualCo2T: '' },
    ]);
  });

  test('says when it failed, and can be tried again', async () => {
    const { sharing } = await openAcme();
    sharing.shareCsv.mockRejectedValueOnce(new Error('No space left on device'));
    await press('Export CSV');
    expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
    await press('Export CSV');
    expect(sharing.shareCsv).toHaveBeenCalledTimes(2);
  });

  test('in progress ignores a second press', async () => {
    const many = Array.from({ length: 3000 }, (_, index) =>
      aPlant({ name: `P${index}`, owners: createStakes(100) }),
    );
    const { sharing } = await openAcme(many);
    const button = screen.getByRole('button', { name: 'Export CSV' });
    fireEvent.press(button);
    fireEvent.press(button);
    expect(sharing.shareCsv).not.toHaveBeenCalled();

    await screen.findByRole('button', { name: 'Export CSV' });
    expect(sharing.shareCsv).toHaveBeenCalledTimes(1);
    expect(readCsv(sharing.shareCsv.mock.calls[0][0])).toHaveLength(3000);
  });
});

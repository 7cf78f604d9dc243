import { fireEvent, screen } from '@testing-library/react-native';
import type { Plant } from '../../domain/model/plant';
import {
  ACME_COMPANIES,
  ACME_PLANTS,
  createCompany,
  createStakes,
} from '../../test/fixtures/companies';
import { aPlant, createDatasetContent } from '../../test/fixtures/plants';
import { launchApp, press, returnToForeground } from '../../test/launchApp';
import { readCsv } from '../../test/readCsv';
import { standInServices } from '../../test/standIns/services';

async function openCompanyBoard(plants: Plant[] = ACME_PLANTS, companies = ACME_COMPANIES) {
  const services = standInServices(plants);
  services.api.publish(createDatasetContent(plants, { companies }));
  await launchApp(services);
  await press(/Leaderboards/);
  await press('Companies');
  return services;
}

async function openAcme(...args: Parameters<typeof openCompanyBoard>) {
  const services = await openCompanyBoard(...args);
  await press(/Acme SA/);
  return services;
}

describe('the Companies leaderboard', () => {
  test('exports its groups with every measure', async () => {
    const { sharing } = await openCompanyBoard();
    await press(/Export/);
    expect(readCsv(sharing.shareCsv.mock.calls[0][0])).toMatchObject([
      { name: 'Acme SA', shareCapacityMw: '900', shareAnnualCo2T: '3504000', shareCoalMw: '800' },
      { name: 'Rival', assumedCapacityMw: '100', shareCoalConstructionMw: '700' },
    ]);
  });

  test('ranks coal being built, and opens the units behind a figure', async () => {
    await openCompanyBoard();
    await press('Rank by: CO₂');
    await press('Coal being built');
    expect(screen.getByTestId('company-row')).toHaveTextContent('1Rival700 MW');
    await press(/Rival/);
    expect(screen.getByTestId('plant-row')).toHaveTextContent(/Ruhr.*100% of 700 MW/);
  });
});

describe('a company page', () => {
  test('leads with capacity and CO₂ by equity share', async () => {
    await openAcme();
    expect(screen.getByTestId('figure:Operating capacity')).toHaveTextContent(
      /^900 MW.*By equity share/,
    );
    expect(screen.getByTestId('figure:CO₂ a year')).toHaveTextContent(/^3.5 Mt/);
  });

  test('opens the plants behind a total, and marks an assumed share', async () => {
    await openAcme();
    await press(/Brazil/);
    expect(screen.getByTestId('figure:Capacity')).toHaveTextContent(/^100 MW/);
    expect(screen.getByTestId('plant-row')).toHaveTextContent(/50% of 200 MW, assumed100 MW/);
  });

  test('of a subsidiary names its group', async () => {
    await openAcme();
    await press(/Brisa Ltda/);
    expect(screen.getByTestId('fact:Group')).toHaveTextContent(/Acme SA/);
  });

  test('sums its smaller subsidiaries in one row, which lists them', async () => {
    const names = ['S1', 'S2', 'S3', 'S4', 'S5', 'S6', 'S7'];
    await openAcme(
      names.map((name, index) =>
        aPlant({
          name: `Plant ${index}`,
          capacityMw: 10 * (index + 1),
          owners: createStakes({ [name]: 100 }),
        }),
      ),
      names.map((name) => createCompany(name, { 'Acme SA': 100 })),
    );
    expect(screen.getByRole('button', { name: /2 more/ })).toHaveTextContent(/30 MW/);
    await press(/2 more/);
    expect(screen.getByRole('button', { name: /S1/ })).toHaveTextContent(/10 MW/);
  });

  test('shows its operating plants on the map, each in full', async () => {
    await openAcme();
    await press('Show on map');
    expect(screen.getByTestId('map-summary')).toHaveTextContent(/^3 plants1,500 MW/);
  });

  test('saves its own plants if the dataset changes while the sheet is open', async () => {
    const ownedPlant = aPlant({ name: 'Owned', owners: createStakes({ 'Acme SA': 100 }) });
    const services = await openAcme([ownedPlant]);
    await press('Save as list');
    // A plant in the north-west takes the first row.
    const plants = [ownedPlant, aPlant({ name: 'Unrelated', lat: 70, lon: -150 })];
    services.api.publish(
      createDatasetContent(plants, { companies: ACME_COMPANIES, notice: 'Updated' }),
    );
    services.now.mockReturnValue(new Date('2027-07-15T12:00:00Z'));
    await returnToForeground();
    await screen.findByText('Updated', { includeHiddenElements: true });

    await press('Create list');
    await press('Open');

    expect(screen.getByTestId('plant-row')).toHaveTextContent(/Owned/);
  });

  test('leads back to the same leaderboard after a visit to the map', async () => {
    await openAcme();
    await press('Show on map');
    await press('Back to the previous view');
    await press(/^Back$/);
    expect(screen.getByRole('radio', { name: 'Companies' })).toBeChecked();
  });

  test('says when a new dataset lacks the company', async () => {
    const services = await openAcme();
    services.api.publish(createDatasetContent([aPlant()]));
    services.now.mockReturnValue(new Date('2027-07-15T12:00:00Z'));
    await returnToForeground();
    expect(await screen.findByText('Company not in dataset')).toBeVisible();
  });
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
      { name: 'Ruhr', role: 'owner', sharePct: '100', shareBasis: 'stated' },
      { name: "'=Breeze", lat: '-12', sharePct: '50', shareBasis: 'assumed' },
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
      aPlant({ name: `P${index}`, owners: createStakes({ 'Acme SA': 100 }) }),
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

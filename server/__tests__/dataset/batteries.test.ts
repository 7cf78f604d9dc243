import { rm } from 'node:fs/promises';
import { createEiaRow, createRepdRow, createWriRow } from '../../../test/fixtures/sourceRows';
import { buildFromTables, createSmallSources } from './helpers';

describe('US batteries', () => {
  test('sum the MW and MWh of their generators', async () => {
    const { findByName } = await buildFromTables({
      eia: [createEiaRow(1, 'Cell'), createEiaRow(1, 'Cell', { 'Generator ID': 'B2' })],
    });

    expect(findByName('Cell')).toMatchObject([
      { id: 'eia-1', capacityMw: 100, storageMwh: 400, technologies: ['Battery'] },
    ]);
  });

  test('have no MWh when a generator lacks the figure', async () => {
    const unrated = { 'Generator ID': 'B2', 'Nameplate Energy Capacity (MWh)': null };
    const { findByName } = await buildFromTables({
      eia: [createEiaRow(1, 'Cell'), createEiaRow(1, 'Cell', unrated)],
    });

    expect(findByName('Cell')[0].storageMwh).toBeNull();
  });

  test('take their status from the sheet and the code', async () => {
    const { findByName } = await buildFromTables({
      eia: [
        createEiaRow(1, 'Cell', { Status: '(OS) Out of service' }),
        createEiaRow(2, 'Cell', { Sheet: 'Planned', Status: '(TS) Construction complete' }),
        createEiaRow(3, 'Cell', { Sheet: 'Planned', Status: '(T) Approvals received' }),
        createEiaRow(4, 'Cell', { Sheet: 'Retired', 'Retirement Year': 2025 }),
        createEiaRow(5, 'Cell', { Sheet: 'Canceled or Postponed' }),
      ],
    });

    expect(findByName('Cell').map(({ status }) => status)).toEqual([
      'mothballed',
      'construction',
      'planned',
      'retired',
    ]);
  });
});

describe('UK batteries', () => {
  test('are converted from the British National Grid', async () => {
    const { findByName } = await buildFromTables({ repd: [createRepdRow(1, 'Cell')] });

    expect(findByName('Cell')).toMatchObject([
      { lat: 55.6106, lon: -3.8486, commissionYear: 2024 },
    ]);
  });

  test('exclude applications, other technologies and projects under 1 MW', async () => {
    const { findByName } = await buildFromTables({
      repd: [
        createRepdRow(1, 'Cell', { 'Development Status (short)': 'Under Construction' }),
        createRepdRow(2, 'Cell', { 'Development Status (short)': 'Application Submitted' }),
        createRepdRow(3, 'Cell', { 'Technology Type': 'Wind Onshore' }),
        createRepdRow(4, 'Cell', { 'Installed Capacity (MWelec)': 0.5 }),
      ],
    });

    expect(findByName('Cell')).toMatchObject([{ id: 'repd-1', status: 'construction' }]);
  });

  test('stop the build when a misspelt technology loses one of 250 rows', async () => {
    const repd = Array.from({ length: 250 }, (_, index) =>
      createRepdRow(index, 'Cell', { 'Technology Type': index === 0 ? 'Batery' : 'Battery' }),
    );
    const sources = await createSmallSources({ repd });
    sources.manifest.sources.repd.expectedTotals = { rows: 250 };

    await expect(sources.build()).rejects.toThrow('repd, rows: read 249, the manifest expects 250');
  });

  test('name companies, and no private person', async () => {
    const operators = ['Ørn (formerly Elm)& Oak & Son', 'Mr and Mrs Example', 'Private Developer'];
    const { findByName } = await buildFromTables({
      repd: operators.map((name, index) =>
        createRepdRow(index, 'Cell', { 'Operator (or Applicant)': name }),
      ),
    });

    expect(findByName('Cell').map(({ owners }) => owners.map(({ name }) => name))).toEqual([
      ['Ørn', 'Oak & Son'],
      [],
      [],
    ]);
  });
});

test("a national list replaces WRI's row and takes over its id", async () => {
  const { dataset } = await buildFromTables({
    wri: [
      createWriRow('USA0000009', 'Old name', {
        primary_fuel: 'Storage',
        country: 'USA',
        latitude: 31.2,
        longitude: -99,
      }),
      createWriRow('GBR1', 'Larch', {
        primary_fuel: 'Storage',
        country: 'GBR',
        latitude: 55.61,
        longitude: -3.85,
      }),
    ],
  });

  expect(dataset.renamedIds).toMatchObject({ 'wri-USA0000009': 'eia-9', 'wri-GBR1': 'repd-10' });
});

test('only the countries whose list was read count as covered', async () => {
  const sources = await createSmallSources();
  await rm(sources.getSourcePath('eia'));

  expect((await sources.build()).dataset.batteryCountryCodes).toEqual(['GBR']);
});

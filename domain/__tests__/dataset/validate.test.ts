import * as fc from 'fast-check';
import { packDataset } from '../../../server/dataset/pack';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import {
  createDatasetContent,
  createPlantWithUnits,
  datasetOf,
} from '../../../test/fixtures/plants';
import { openDataset } from '../../dataset/dataset';
import { validateDataset } from '../../dataset/validate';
import { DEFAULT_FILTER } from '../../query/filter';
import { selectRows } from '../../query/selection';

const PLANT = createPlantWithUnits([{ name: 'A' }, { name: 'B' }], {
  owners: [{ name: 'Ash AG', sharePct: null }],
});
const { text } = packDataset(createDatasetContent([PLANT]));

function openEditedFile(edit) {
  const file = JSON.parse(text);
  edit(file);
  const dataset = openDataset(JSON.stringify(file));
  validateDataset(dataset);
  return dataset;
}

describe('validation', () => {
  it('accepts every file that the encoder writes', () => {
    fc.assert(
      fc.property(anyPlants, (plants) => {
        expect(() => validateDataset(datasetOf([PLANT, ...plants]))).not.toThrow();
      }),
      { numRuns: 20 },
    );
  });

  it('rejects a file with no plants', () => {
    expect(() => validateDataset(datasetOf([]))).toThrow('it has no plants');
  });

  const requiredFields = Object.keys(JSON.parse(text)).filter(
    (field) => field !== 'unitOwnerships',
  );

  it.each(requiredFields)('rejects a file without %s', (field) => {
    expect(() => openEditedFile((file) => delete file[field])).toThrow();
  });

  it.each([
    ['plants.capacityMw has 0 values, expected 1', (file) => (file.plants.capacityMw = [])],
    ['plants.capacityMw[0] is NaN', (file) => (file.plants.capacityMw = ['many'])],
    ['kinds.country[0] is 5, expected 0 to 0', (file) => (file.kinds.country = [5])],
    ['kinds.fuel[0] is undefined', (file) => (file.kinds.fuel = [99])],
    ['units.row[1] is 1', (file) => (file.units.row = [0, 1])],
    ['names has 2 values, expected 1', (file) => (file.names = ['A\nB'])],
    ['countries.0.name', (file) => delete file.countries[0].name],
    ['extras', (file) => (file.extras = ['{'])],
  ])('names the cause: %s', (message, edit) => {
    expect(() => openEditedFile(edit)).toThrow(message);
  });
});

describe('a later file of the same format', () => {
  it('opens unchanged with added columns and fields', () => {
    const dataset = openEditedFile((file) => {
      file.plants.waterUseM3 = [7];
      file.units.turbineCount = [1, 2];
      file.pipelines = [];
    });
    expect(dataset.plantAt(0)).toEqual(PLANT);
  });

  it('opens unchanged with its enumerations in another order', () => {
    const dataset = openEditedFile((file) => {
      file.enumerations.fuel.unshift('fusion');
      file.enumerations.status.unshift('standby');
      file.kinds.fuel[0]++;
      file.kinds.status[0]++;
      file.units.status = file.units.status.map((index) => index + 1);
    });
    expect(dataset.plantAt(0)).toEqual(PLANT);
  });

  it('shows a plant of an unknown fuel as Other', () => {
    const dataset = openEditedFile((file) => (file.enumerations.fuel[0] = 'fusion'));
    expect(selectRows(dataset, DEFAULT_FILTER).map(dataset.plantAt)).toMatchObject([
      { fuel: 'other' },
    ]);
  });

  it('shows a plant of an unknown status without counting it as operating', () => {
    const dataset = openEditedFile((file) => (file.enumerations.status[0] = 'standby'));
    const rows = selectRows(dataset, { ...DEFAULT_FILTER, statuses: [] });
    expect(rows.map(dataset.plantAt)).toMatchObject([{ status: 'other', operatingMw: 0 }]);
  });

  it('calls a figure of an unknown basis estimated', () => {
    const dataset = openEditedFile((file) =>
      Object.assign(file.provenances[0], {
        co2Basis: 'satellite',
        capacityFactorBasis: 'toString',
      }),
    );
    expect(dataset.plantAt(0).factors).toMatchObject({
      co2Basis: 'estimated',
      capacityFactorBasis: 'other',
    });
  });
});

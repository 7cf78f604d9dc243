import * as fc from 'fast-check';
import { packDataset } from '../../../server/dataset/pack';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import { aPlant, createDatasetContent, datasetOf } from '../../../test/fixtures/plants';
import { findPlant, openDataset } from '../../dataset/dataset';

describe('the plant file', () => {
  it('gives back every plant as it went in', () => {
    fc.assert(
      fc.property(anyPlants, (plants) => {
        const dataset = datasetOf(plants);
        expect(dataset.count).toBe(plants.length);
        expect(plants.map(({ id }) => findPlant(dataset, id))).toEqual(plants);
      }),
      { numRuns: 40 },
    );
  });

  it('is the same whatever the order of its plants', () => {
    fc.assert(
      fc.property(anyPlants, (plants) => {
        const reversed = [...plants].reverse();
        expect(packDataset(createDatasetContent(reversed)).text).toBe(
          packDataset(createDatasetContent(plants)).text,
        );
      }),
      { numRuns: 20 },
    );
  });

  it('finds many ids at once as it finds each', () => {
    fc.assert(
      fc.property(anyPlants, (plants) => {
        const dataset = datasetOf(plants);
        const ids = plants.flatMap(({ id }) => [id, id.slice(1), `${id}0`, id]);
        expect(datasetOf(plants).rowsOf(ids)).toEqual(ids.map((id) => dataset.rowOf(id)));
      }),
      { numRuns: 20 },
    );
  });

  it('follows an id that a release has changed', () => {
    const dataset = datasetOf([aPlant({ id: 'new' })], { renamedIds: { old: 'new' } });
    expect(findPlant(dataset, 'old')?.id).toBe('new');
  });

  it.each(['', 'coal', 'coal-10', 'coal-1\ncoal-2', 'constructor'])('has no plant %j', (id) => {
    const dataset = datasetOf([aPlant({ id: 'coal-1' }), aPlant({ id: 'coal-2' })]);
    expect(dataset.rowOf(id)).toBeUndefined();
  });

  it.each([
    [{ id: 'a', name: 'Two\nlines' }, /"Two\\nlines" holds a line break/],
    [{ otherNames: ['Two\tcells'] }, /"Two\\tcells" holds a tab/],
    [{ sourceId: 'missing' }, /"missing", which is not listed/],
  ])('refuses to store %j', (fault, message) => {
    expect(() => datasetOf([aPlant(fault)])).toThrow(message);
  });

  it('refuses a later format', () => {
    expect(() => openDataset('{"format":3}')).toThrow('has format 3, expected 1 to 2');
  });
});

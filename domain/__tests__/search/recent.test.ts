import { SEARCH_DATASET } from '../../../test/fixtures/searchDataset';
import { addRecentRef, createResultRef, resolveRefs } from '../../search/recent';
import { searchAll } from '../../search/search';
import { getCompleteIndex } from '../../search/searchIndex';

const index = getCompleteIndex(SEARCH_DATASET);
const createRefs = (keys: string) => [...keys].map((key) => ({ kind: 'plant' as const, key }));

it.each(['belchatow', 'rwe', 'coal polnad'])('the first result of %j can be restored', (query) => {
  const [result] = searchAll(index, query, 1).results;
  expect(resolveRefs(index, [createResultRef(SEARCH_DATASET, result)])).toEqual([result]);
});

it.each(['plant', 'company', 'area', 'set'] as const)('a %s that is gone is left out', (kind) => {
  expect(resolveRefs(index, [{ kind, key: 'gone' }])).toEqual([]);
});

it('a result that is opened again moves to the front', () => {
  expect(addRecentRef(createRefs('abc'), { kind: 'plant', key: 'c' })).toEqual(createRefs('cab'));
});

it('the ninth result drops the oldest', () => {
  const refs = addRecentRef(createRefs('abcdefgh'), { kind: 'plant', key: 'z' });
  expect(refs).toEqual(createRefs('zabcdefg'));
});

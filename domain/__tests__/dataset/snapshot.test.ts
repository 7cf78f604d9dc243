import * as fc from 'fast-check';
import { packDataset } from '../../../server/dataset/pack';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import FORMAT_1_FILE from '../../../test/fixtures/plantFileFormat1.json';
import { createDatasetContent } from '../../../test/fixtures/plants';
import { compactColumns } from '../../dataset/columns';
import { decodeTables, describeTableLayout } from '../../dataset/tables';
import { decodeSnapshot, encodeSnapshot } from '../../util/snapshot';

const roundTrip = (value: object) => decodeSnapshot(encodeSnapshot(value));

describe('a snapshot', () => {
  test('restores the tables of any plant file', () => {
    fc.assert(
      fc.property(anyPlants, (plants) => {
        const tables = decodeTables(packDataset(createDatasetContent(plants)).text);
        expect(roundTrip(tables)).toEqual(tables);
      }),
      { numRuns: 20 },
    );
  });

  test('restores the tables of a format 1 file', () => {
    const tables = decodeTables(JSON.stringify(FORMAT_1_FILE));
    expect(roundTrip(tables)).toEqual(tables);
  });

  test('restores typed arrays and long strings in any order and at any depth', () => {
    const anyLeaf = fc.oneof(
      fc.uint8Array(),
      fc.uint16Array().map((array) => array.subarray(1)),
      fc.int32Array(),
      fc.float64Array(),
      fc.string().map((text) => text.repeat(100)),
      fc.string({ unit: 'binary' }).map((text) => text.repeat(100)),
      fc.constant(null),
    );
    fc.assert(
      fc.property(fc.object({ values: [anyLeaf], maxDepth: 3 }), (value) => {
        expect(roundTrip(value)).toEqual(value);
      }),
    );
  });

  test('keeps only ASCII in its text', () => {
    const { text } = encodeSnapshot(['a'.repeat(300) + 'ł'.repeat(300)]);
    expect(text).toBe('a'.repeat(300));
  });

  test('views its bytes without copying them', () => {
    const snapshot = encodeSnapshot({ column: new Float64Array([1.5]) });
    const { column } = decodeSnapshot(snapshot) as { column: Float64Array };
    expect(column.buffer).toBe(snapshot.bytes.buffer);
  });

  test.each(['bytes', 'text', 'json'] as const)('is rejected with truncated %s', (part) => {
    const snapshot = encodeSnapshot([new Uint8Array(4), ['a'.repeat(300)]]);
    expect(() => decodeSnapshot({ ...snapshot, [part]: snapshot[part].slice(0, -1) })).toThrow();
  });

  test('names an array type that it cannot store', () => {
    expect(() => encodeSnapshot({ plants: { depthM: new Float32Array(1) } })).toThrow(
      'plants.depthM is an unsupported Float32Array',
    );
  });
});

test('compacting a column changes no value', () => {
  const anyValue = fc.oneof(fc.nat(70_000), fc.constantFrom(-1, 0.1, 2 ** 32, null));
  fc.assert(
    fc.property(fc.array(anyValue, { maxLength: 3 }), (column) => {
      expect(Array.from(compactColumns({ column }).column)).toEqual(column);
    }),
  );
});

test('the table layout names the fuels, statuses, bases and column types', () => {
  expect(describeTableLayout().flat(2)).toEqual(
    expect.arrayContaining(['coal', 'mothballed', 'modelled', 'operatingMw: Float64Array']),
  );
});

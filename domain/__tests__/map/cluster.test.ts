import * as fc from 'fast-check';
import { anyFilter, anyPlants } from '../../../test/fixtures/anyPlants';
import { aPlant, datasetOf } from '../../../test/fixtures/plants';
import {
  clustersAmong,
  overlapsAmong,
  phoneViewOf,
  plantsCountedBy,
  worldViewAt,
} from '../../../test/fixtures/viewports';
import { markersFor, plantMarker, tapCluster } from '../../map/cluster';
import { MAX_ZOOM } from '../../map/markerSize';
import { DEFAULT_FILTER } from '../../query/filter';
import { selectRows } from '../../query/selection';
import { computeTotals } from '../../query/totals';

const anyDataset = anyPlants.filter((plants) => plants.length > 0).map((all) => datasetOf(all));
const anyZoom = fc.integer({ min: -20, max: 130 }).map((tenths) => tenths / 10);
const check = (property) => fc.assert(property, { numRuns: 40 });

describe('markers', () => {
  it('are a dot for a lone plant and a ring, split by MW, for neighbours', () => {
    const dataset = datasetOf([
      aPlant({ name: 'Coal', capacityMw: 750 }),
      aPlant({ name: 'Wind', capacityMw: 250, fuel: 'wind' }),
      aPlant({ name: 'Lone', lat: -30, lon: 140 }),
    ]);
    expect(markersFor(dataset, DEFAULT_FILTER, worldViewAt(3))).toMatchObject([
      { kind: 'cluster', lat: 51, lon: 10, count: 2, mix: Object.entries({ coal: 75, wind: 25 }) },
      { kind: 'plant', name: 'Lone', lat: -30, lon: 140, fuel: 'coal', capacityMw: 1000 },
    ]);
  });

  it.each([180, -180, 540])('show both sides of the antimeridian from longitude %d', (lon) => {
    const dataset = datasetOf([178, -178, 0].map((at) => aPlant({ id: `${at}`, lat: 0, lon: at })));
    const markers = markersFor(dataset, DEFAULT_FILTER, phoneViewOf({ lat: 0, lon, zoom: 5 }));
    expect(markers.map((marker) => marker.lon).sort()).toEqual([-178, 178]);
  });

  it('count each filtered plant once, and never overlap', () => {
    check(
      fc.property(anyDataset, anyFilter, anyZoom, (dataset, filter, zoom) => {
        const markers = markersFor(dataset, filter, worldViewAt(zoom));
        expect(plantsCountedBy(markers)).toBe(selectRows(dataset, filter).length);
        expect(overlapsAmong(markers, Math.max(-1, zoom))).toEqual([]);
      }),
    );
  });

  it('are the same whatever the view, which has all that stand in it', () => {
    check(
      fc.property(anyDataset, anyZoom, fc.nat(), (dataset, zoom, pick) => {
        const { lat, lon } = dataset.plantAt(pick % dataset.count);
        const view = phoneViewOf({ lat, lon, zoom });
        const { west, south, east, north } = view.bounds;
        const shown = markersFor(dataset, { ...DEFAULT_FILTER }, view);
        const all = markersFor(dataset, { ...DEFAULT_FILTER }, worldViewAt(zoom));
        const inView = all.filter(
          (at) => at.lat >= south && at.lat <= north && (at.lon - west + 1440) % 360 <= east - west,
        );
        expect(all).toEqual(expect.arrayContaining(shown));
        expect(shown).toEqual(expect.arrayContaining(inView));
      }),
    );
  });

  it('end with the selected plant, which is counted once even if filtered out', () => {
    check(
      fc.property(anyDataset, anyFilter, anyZoom, fc.nat(), (dataset, filter, zoom, pick) => {
        const row = pick % dataset.count;
        const markers = markersFor(dataset, filter, worldViewAt(zoom), row);
        expect(markers.indexOf(markers.find((marker) => marker.row === row))).toBe(
          markers.length - 1,
        );
        expect(markers.at(-1)).toEqual(plantMarker(dataset, row));
        expect(plantsCountedBy(markers)).toBe(new Set(selectRows(dataset, filter)).add(row).size);
      }),
    );
  });

  it('give each fuel its share of a crowd to within a point, adding up to 100', () => {
    check(
      fc.property(anyPlants, fc.nat(150), (plants, split) => {
        const crowds = plants.map((plant, at) => ({ ...plant, lat: 0, lon: at < split ? 0 : 90 }));
        const dataset = datasetOf(crowds);
        const markers = markersFor(dataset, DEFAULT_FILTER, worldViewAt(3));
        for (const { id, mix } of clustersAmong(markers)) {
          const totals = computeTotals(dataset, tapCluster(dataset, DEFAULT_FILTER, id).rows);
          const shares = Object.fromEntries(mix);
          expect(mix.reduce((sum, [, sharePct]) => sum + sharePct, 0)).toBe(100);
          for (const [fuel, mw] of Object.entries(totals.mwByFuel)) {
            const error = (shares[fuel] ?? 0) - (100 * mw) / totals.capacityMw;
            expect(Math.abs(error)).toBeLessThanOrEqual(1);
          }
        }
      }),
    );
  });

  it('reach the map page unchanged', () => {
    check(
      fc.property(anyDataset, anyFilter, anyZoom, (dataset, filter, zoom) => {
        const markers = markersFor(dataset, filter, worldViewAt(zoom), 0);
        expect(JSON.parse(JSON.stringify(markers))).toEqual(markers);
      }),
    );
  });
});

describe('a tap on a cluster', () => {
  const tapFirst = (dataset, zoom: number, selectedRow = null) => {
    const markers = markersFor(dataset, DEFAULT_FILTER, worldViewAt(zoom), selectedRow);
    return tapCluster(dataset, DEFAULT_FILTER, clustersAmong(markers)[0].id, selectedRow);
  };
  const inLine = (lons: number[]) =>
    datasetOf(lons.map((lon, at) => aPlant({ id: `${at}`, lon, capacityMw: at + 1 })));

  it.each([[[10, 12]], [[10, 10.03]], [[179.9, -179.9]], [[10, 10, 10, 10.1]]])(
    'zooms until plants at %j come apart, all still in view',
    (lons) => {
      const dataset = inLine(lons);
      const markers = markersFor(dataset, DEFAULT_FILTER, phoneViewOf(tapFirst(dataset, 1).camera));
      expect(markers).toHaveLength(2);
      expect(plantsCountedBy(markers)).toBe(lons.length);
    },
  );

  it.each([
    [[10, 10, 10], 1],
    [[10, 10.0001, 10.0002], 1],
    [[10, 10.0001, 10.0002], MAX_ZOOM],
  ])('lists plants at %j from zoom %d, largest first', (lons, zoom) => {
    const dataset = inLine(lons);
    expect(tapFirst(dataset, zoom)).toEqual({ kind: 'list', rows: dataset.rowsOf([...'210']) });
  });

  it('leaves out the selected plant, as its count does', () => {
    const dataset = inLine([10, 10, 10.5]);
    expect(tapFirst(dataset, 1, dataset.rowOf('2')).rows).toEqual(dataset.rowsOf(['1', '0']));
  });

  it('lists nothing if the filter has since emptied the map', () => {
    const tap = tapCluster(inLine([10, 10]), { ...DEFAULT_FILTER, fuels: ['wind'] }, 4);
    expect(tap).toEqual({ kind: 'list', rows: [] });
  });
});

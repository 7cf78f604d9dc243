import * as fc from 'fast-check';
import { anyPlants, pairWithFilter } from '../../../test/fixtures/anyPlants';
import { aPlant, datasetOf } from '../../../test/fixtures/plants';
import {
  clustersAmong,
  findOverlaps,
  phoneViewOf,
  worldViewAt,
} from '../../../test/fixtures/viewports';
import { findClusterCamera } from '../../map/clusterCamera';
import { formatLabelText } from '../../map/labels';
import { layOutMarkers } from '../../map/layout';
import { createSizeScale, MAX_ZOOM } from '../../map/markerSize';
import { DEFAULT_FILTER } from '../../query/filter';
import { selectPlants } from '../../query/selection';
import { computeTotals } from '../../query/totals';

const anyDataset = anyPlants.filter((plants) => plants.length > 0).map((all) => datasetOf(all));
const anyZoom = fc.integer({ min: -10, max: 90 }).map((tenths) => tenths / 10);
const anySizing = fc.constantFrom('capacity', 'co2');
const ANY_STATUS = { ...DEFAULT_FILTER, statuses: [] };
const assertProperty = (property) => fc.assert(property, { numRuns: 40 });

function getMarkers(plants, viewport = worldViewAt(6), sizing = 'capacity') {
  return layOutMarkers(selectPlants(datasetOf(plants), ANY_STATUS), viewport, sizing).markers;
}

const createPlants = (count, overrides) =>
  Array.from({ length: count }, (_, index) => aPlant({ id: `crowd-${index}`, ...overrides }));

describe('markers', () => {
  it('show a large plant alone and named, with a ring for the small ones on its site', () => {
    const markers = getMarkers([
      ...createPlants(100, { fuel: 'solar', capacityMw: 3 }),
      aPlant({ name: 'Wind', fuel: 'wind', capacityMw: 100 }),
      aPlant({ name: 'Belchatow power station', capacityMw: 5030 }),
    ]);
    expect(markers).toMatchObject([
      { kind: 'plant', lat: 51, lon: 10, label: { text: 'Belchatow' } },
      { kind: 'cluster', count: 101, mix: Object.entries({ wind: 25, solar: 75 }) },
    ]);
  });

  it.each([
    ['capacity', 'Dam'],
    ['co2', 'Coal'],
  ])('sized by %s make %s the largest', (sizing, expectedName) => {
    const plants = [
      aPlant({ name: 'Dam', fuel: 'hydro', capacityMw: 4000 }),
      aPlant({ name: 'Coal', lon: 20 }),
    ];
    const markers = getMarkers(plants, worldViewAt(6), sizing);
    expect(markers.sort((a, b) => b.radius - a.radius)[0].name).toBe(expectedName);
  });

  it.each([
    ['planned', true],
    ['operating', false],
  ])('mark a ring of %s plants as unbuilt: %s', (status, isUnbuilt) => {
    expect(clustersAmong(getMarkers(createPlants(9, { status })))).toMatchObject([{ isUnbuilt }]);
  });

  it.each([180, -180, 540])('show both sides of the antimeridian from longitude %d', (lon) => {
    const plants = [178, -178, 0].map((plantLon) =>
      aPlant({ id: `${plantLon}`, lat: 0, lon: plantLon }),
    );
    const markers = getMarkers(plants, phoneViewOf({ lat: 0, lon, zoom: 5 }));
    expect(markers.map((marker) => marker.lon).sort()).toEqual([-178, 178]);
  });

  it('stand for each selected plant exactly once', () => {
    assertProperty(
      fc.property(
        pairWithFilter(anyDataset),
        anyZoom,
        anySizing,
        ({ dataset, filter }, zoom, sizing) => {
          const selection = selectPlants(dataset, filter);
          const { markers, getClusterRows } = layOutMarkers(selection, worldViewAt(zoom), sizing);
          const rows = markers.flatMap((marker) => marker.row ?? getClusterRows(marker.id));
          expect(rows.sort((a, b) => a - b)).toEqual(selection.rows);
        },
      ),
    );
  });

  it('never overlap', () => {
    assertProperty(
      fc.property(anyDataset, anyZoom, anySizing, fc.nat(), (dataset, zoom, sizing, pick) => {
        const { lat, lon } = dataset.plantAt(pick % dataset.count);
        const viewport = phoneViewOf({ lat, lon, zoom: Math.max(1, zoom) });
        const { markers } = layOutMarkers(selectPlants(dataset, ANY_STATUS), viewport, sizing);
        expect(findOverlaps(markers, viewport)).toEqual([]);
      }),
    );
  });

  it('always start with the largest plant, alone', () => {
    assertProperty(
      fc.property(anyDataset, anyZoom, (dataset, zoom) => {
        const selection = selectPlants(dataset, ANY_STATUS);
        const { markers } = layOutMarkers(selection, worldViewAt(zoom), 'capacity');
        expect(markers[0].capacityMw).toBe(Math.max(...dataset.plants.capacityMw));
      }),
    );
  });

  it('give each fuel its share of a ring’s MW to within a point', () => {
    assertProperty(
      fc.property(anyPlants, fc.nat(150), (plants, westCount) => {
        const crowds = plants.map((plant, index) => ({
          ...plant,
          lat: 0,
          lon: index < westCount ? 0 : 90,
        }));
        const selection = selectPlants(datasetOf(crowds), ANY_STATUS);
        const { markers, getClusterRows } = layOutMarkers(selection, worldViewAt(3), 'capacity');
        for (const { id, mix } of clustersAmong(markers)) {
          const totals = computeTotals(selection.dataset, getClusterRows(id));
          const shares = Object.fromEntries(mix);
          for (const [fuel, mw] of Object.entries(totals.mwByFuel)) {
            const error = (shares[fuel] ?? 0) - (100 * mw) / totals.capacityMw;
            expect(Math.abs(error)).toBeLessThanOrEqual(1);
          }
        }
      }),
    );
  });
});

test('a ring of a few large plants is larger than one of many small plants', () => {
  const { getClusterRadius } = createSizeScale(6);
  expect(getClusterRadius(8000, 4)).toBeGreaterThan(getClusterRadius(900, 900));
});

test.each([
  ['Belchatow power station', 'Belchatow'],
  ['Rusiec solar project II', 'Rusiec II'],
  ['Gibson Generating Station', 'Gibson'],
  ['Bedburg (RWE) wind farm', 'Bedburg'],
  ['Solar farm', 'Solar farm'],
  ['Hubei Xingshan Poverty Alleviation solar farm', 'Hubei Xingshan Pove…'],
])('%s is labelled %s', (name, expectedText) => expect(formatLabelText(name)).toBe(expectedText));

describe('the camera for a tapped cluster', () => {
  const findCamera = (lons, zoom) =>
    findClusterCamera(
      datasetOf(lons.map((lon, index) => aPlant({ id: `${index}`, lon }))),
      [0, 1],
      zoom,
    );

  it.each([
    [[10, 12], 11],
    [[179, -179], 180],
  ])('fits plants at %j around longitude %d', (lons, lon) => {
    expect(findCamera(lons, 1)).toMatchObject({ lon, zoom: expect.closeTo(6.5, 1) });
  });

  it.each([
    ['on one point', [10, 10.0002], 1],
    ['at the zoom limit', [10, 10.1], MAX_ZOOM],
  ])('is null for plants %s', (_name, lons, zoom) => {
    expect(findCamera(lons, zoom)).toBeNull();
  });
});

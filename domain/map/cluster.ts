import { lowerBound } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { STEPS_PER_DEGREE } from '../dataset/format';
import { textReader } from '../dataset/textColumn';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import type { Filter } from '../query/filter';
import { sortRows } from '../query/sort';
import { latOf, WORLD_POINTS, xOf, yOf } from '../util/projection';
import { boundsOf } from './bounds';
import { mapIndexOf, STEP_COUNT, stepOf, zoomOf } from './mapIndex';
import type { Bounds, Camera, ClusterMarker, Marker, PlantMarker, Viewport } from './markers';
import { countIn, without, type Run } from './runs';

/**
 * The markers in and just around the view, each once and at its true longitude. The selected plant
 * comes last, on its own and in no cluster, whether or not it passes the filter.
 */
export function markersFor(
  dataset: Dataset,
  filter: Filter,
  viewport: Viewport,
  selectedRow: number | null = null,
): Marker[] {
  const { dataset: projection, rows, layoutAt, mwByFuelIn } = mapIndexOf(dataset, filter);
  const step = stepOf(viewport.zoom);
  const layout = layoutAt(step);
  const selected = runOf(rows, selectedRow);
  const selectedLeader = selected && layout.findLeaderAt(selected.start);

  const markers: Marker[] = [];
  for (const leader of layout.findLeadersIn(viewport.bounds)) {
    const cells = layout.getCells(leader);
    const runs = selected && leader === selectedLeader ? without(cells, selected) : cells;
    const count = countIn(runs);
    if (count === 1) {
      markers.push(plantMarker(projection, rows[runs[0].start]));
    } else if (count > 1) {
      markers.push({
        kind: 'cluster',
        id: leader.cell.start * STEP_COUNT + step,
        lat: leader.latSteps / STEPS_PER_DEGREE,
        lon: leader.lonSteps / STEPS_PER_DEGREE,
        count,
        mix: mixOf(mwByFuelIn(runs)),
      });
    }
  }
  if (selectedRow !== null) markers.push(plantMarker(dataset, selectedRow));
  return markers;
}

export function plantMarker({ plants, names }: Dataset, row: number): PlantMarker {
  return {
    kind: 'plant',
    row,
    name: textReader(names)(row),
    lat: plants.latSteps[row] / STEPS_PER_DEGREE,
    lon: plants.lonSteps[row] / STEPS_PER_DEGREE,
    fuel: FUELS[plants.fuel[row]],
    status: STATUSES[plants.status[row]],
    capacityMw: plants.capacityMw[row],
  };
}

/** The run that is just this row, if `rows` has it. */
function runOf(rows: readonly number[], row: number | null): Run | null {
  if (row === null) return null;
  const start = lowerBound(rows, row);
  return rows[start] === row ? { start, end: start + 1 } : null;
}

/** Rounds the running total, so that the whole percentages add up to 100. */
function mixOf(mwByFuel: ArrayLike<number>): ClusterMarker['mix'] {
  const fuelCount = FUELS.length;
  let totalMw = 0;
  for (let fuel = 0; fuel < fuelCount; fuel++) totalMw += mwByFuel[fuel];

  const mix: ClusterMarker['mix'] = [];
  for (let fuel = 0, mw = 0, givenPct = 0; fuel < fuelCount; fuel++) {
    if (mwByFuel[fuel] === 0) continue;
    mw += mwByFuel[fuel];
    const sharePct = Math.round((100 * mw) / totalMw) - givenPct;
    if (sharePct > 0) mix.push([FUELS[fuel], sharePct]);
    givenPct += sharePct;
  }
  return mix;
}

export type ClusterTap =
  { kind: 'zoom'; camera: Camera } | { kind: 'list'; rows: readonly number[] };

/** A camera at which the cluster comes apart or, where none does, its plants, largest first. */
export function tapCluster(
  dataset: Dataset,
  filter: Filter,
  clusterId: number,
  selectedRow: number | null = null,
): ClusterTap {
  const { rows, layoutAt } = mapIndexOf(dataset, filter);
  const clusterHolding = (position: number, step: number): Run[] =>
    layoutAt(step).getCells(layoutAt(step).findLeaderAt(position));

  const tappedStep = clusterId % STEP_COUNT;
  const position = Math.floor(clusterId / STEP_COUNT);
  // A tap can arrive just after the filter has changed.
  if (position >= rows.length) return { kind: 'list', rows: [] };
  const cells = clusterHolding(position, tappedStep);
  const selected = runOf(rows, selectedRow);
  const runs = selected ? without(cells, selected) : cells;
  const members = runs.flatMap(({ start, end }) => rows.slice(start, end));

  const bounds = boundsOf(dataset, members);
  if (bounds) {
    const camera = closerLookAt(bounds, zoomOf(tappedStep));
    for (let step = stepOf(camera.zoom); step < STEP_COUNT; step++) {
      const elsewhere = clusterHolding(runs[0].start, step).reduce(without, runs);
      if (elsewhere.length > 0) return { kind: 'zoom', camera: { ...camera, zoom: zoomOf(step) } };
    }
  }
  return { kind: 'list', rows: sortRows(dataset, members, { key: 'capacity', descending: true }) };
}

/** What a tapped cluster may spread over and still be in view on a small phone. */
const SPREAD_POINTS = 260;

/** Centred on the bounds, and as near to fitting them as one or two levels beyond `zoom` allow. */
function closerLookAt({ west, south, east, north }: Bounds, zoom: number): Camera {
  const span = Math.max(xOf(east) - xOf(west), yOf(south) - yOf(north));
  const fittingZoom = Math.log2(SPREAD_POINTS / (span * WORLD_POINTS));
  const lon = (west + east) / 2;
  return {
    lat: latOf((yOf(north) + yOf(south)) / 2),
    lon: lon > 180 ? lon - 360 : lon,
    zoom: Math.max(zoom + 1, Math.min(zoom + 2, fittingZoom)),
  };
}

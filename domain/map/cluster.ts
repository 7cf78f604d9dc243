import { lowerBound } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { STEPS_PER_DEGREE } from '../dataset/format';
import type { Filter } from '../filter';
import { FUELS } from '../fuels';
import { sortRows } from '../sort';
import { boundsOf } from './bounds';
import { mapIndexOf, STEP_COUNT, stepOf, STEPS_PER_ZOOM, zoomOf } from './mapIndex';
import type { Camera, ClusterMarker, Marker, PlantMarker, Viewport } from './markers';
import { latOf, yOf } from './projection';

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
  const index = mapIndexOf(dataset, filter);
  const step = stepOf(viewport.zoom);
  const layout = index.layoutAt(step);
  const selectedAt = lowerBound(index.rows, selectedRow ?? 0);
  const selectedLeader = index.rows[selectedAt] === selectedRow && layout.leaderHolding(selectedAt);

  const markers: Marker[] = [];
  for (const leader of layout.leadersIn(viewport.bounds)) {
    let runs = layout.cellsOf(leader).map(({ start, end }) => ({ start, end }));
    if (leader === selectedLeader) {
      runs = runs
        .flatMap(({ start, end }) => [
          { start, end: Math.min(end, selectedAt) },
          { start: Math.max(start, selectedAt + 1), end },
        ])
        .filter(({ start, end }) => start < end);
    }
    const count = runs.reduce((sum, { start, end }) => sum + end - start, 0);
    if (count === 1) markers.push(plantMarker(dataset, index.rows[runs[0].start]));
    if (count < 2) continue;
    markers.push({
      kind: 'cluster',
      id: leader.cell.start * STEP_COUNT + step,
      lat: leader.latSteps / STEPS_PER_DEGREE,
      lon: leader.lonSteps / STEPS_PER_DEGREE,
      count,
      mix: mixOf(index.mwByFuelIn(runs)),
    });
  }
  if (selectedRow !== null) markers.push(plantMarker(dataset, selectedRow));
  return markers;
}

export function plantMarker(dataset: Dataset, row: number): PlantMarker {
  const { name, lat, lon, fuel, status, capacityMw } = dataset.plantAt(row);
  return { kind: 'plant', row, name, lat, lon, fuel, status, capacityMw };
}

/** Rounds the running total, so that the whole percentages add up to 100. */
function mixOf(mwByFuel: readonly number[]): ClusterMarker['mix'] {
  const totalMw = mwByFuel.reduce((sum, mw) => sum + mw);
  const mix: ClusterMarker['mix'] = [];
  for (let fuel = 0, mw = 0, givenPct = 0; fuel < mwByFuel.length; fuel++) {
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
  const index = mapIndexOf(dataset, filter);
  const tappedStep = clusterId % STEP_COUNT;
  const tapped = index.layoutAt(tappedStep);
  const all = index.rowsIn(
    tapped.cellsOf(tapped.leaderHolding(Math.floor(clusterId / STEP_COUNT))),
  );
  const rows = all.filter((row) => row !== selectedRow);
  const bounds = boundsOf(dataset, rows);
  const firstStep = Math.min(STEP_COUNT - 1, tappedStep + 1.5 * STEPS_PER_ZOOM);
  for (let step = firstStep; bounds && step < STEP_COUNT; step++) {
    const leaderOf = (row: number): unknown =>
      index.layoutAt(step).leaderHolding(lowerBound(index.rows, row));
    if (leaderOf(rows[0]) === leaderOf(rows[rows.length - 1])) continue;
    const lat = latOf((yOf(bounds.north) + yOf(bounds.south)) / 2);
    return {
      kind: 'zoom',
      camera: { lat, lon: (bounds.west + bounds.east) / 2, zoom: zoomOf(step) },
    };
  }
  return { kind: 'list', rows: sortRows(dataset, all, { key: 'capacity', descending: true }) };
}

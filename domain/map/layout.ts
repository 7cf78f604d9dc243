import type { Selection } from '../query/selection';
import { summarizeCluster, type ClusterSummary } from './clusterSummary';
import { createFrame, type Point } from './frame';
import { createHeaviestPlantQueue } from './heaviestPlants';
import { placeLabel } from './labels';
import { getMapIndex } from './mapIndex';
import type { Marker, PlantMarker, Sizing, Viewport } from './markers';
import { createSizeScale } from './markerSize';
import { createOccupancy } from './occupancy';
import { createPlantMarker } from './plantMarker';
import type { Cell } from './quadtree';
import { countIndexes, excludeIndexes, listIndexes, type Run } from './runs';

/** How many of the largest plants in view stand alone with their names. */
const MAX_FEATURED_PLANTS = 14;

/** Only this many of them are placed before the large rings, which more would push out to sea. */
const LEADING_PLANT_COUNT = 3;
const MIN_LARGE_RING_PLANTS = 200;
const MIN_LARGE_RING_RADIUS = 17;

/** Each cell this many levels below a ring's, about a dot wide, offers one plant to feature. */
const FEATURE_DEPTH = 2;

/** A cell with no more plants than this shows them as dots, as far as they fit. */
const MAX_UNCLUSTERED_PLANTS = 3;

export interface MarkerLayout {
  markers: Marker[];
  /** The rows that a cluster counts, ascending. Empty for an id of another layout. */
  getClusterRows(clusterId: number): number[];
}

interface Dot {
  index: number;
  centre: Point;
  marker: PlantMarker;
}

/**
 * Lays out the markers of a view, with no overlaps. The largest plants stand at their true
 * positions, with their names. The rest of each grid cell becomes a ring in the nearest free space.
 */
export function layOutMarkers(
  selection: Selection,
  viewport: Viewport,
  sizing: Sizing,
): MarkerLayout {
  const mapIndex = getMapIndex(selection, sizing);
  const { dataset, rows, weights } = mapIndex;
  const { latSteps, lonSteps } = dataset.plants;
  const frame = createFrame(viewport);
  const scale = createSizeScale(viewport.zoom);
  const occupancy = createOccupancy(frame.worldSize);
  const cells = mapIndex.findCells(frame.getCellBox(frame.clusterLevel));
  const featureBox = frame.getCellBox(frame.clusterLevel + FEATURE_DEPTH);
  const takeHeaviest = createHeaviestPlantQueue(mapIndex, cells, featureBox);
  const markers: Marker[] = [];
  const summariesByClusterId = new Map<number, ClusterSummary>();
  const runsByClusterId = new Map<number, Run[]>();

  /** Returns null, and adds nothing, if the plant's position is taken. */
  function tryAddDot(index: number): Dot | null {
    const row = rows[index];
    const centre = frame.project(latSteps[row], lonSteps[row]);
    const radius = scale.getPlantRadius(weights[row]);
    if (!occupancy.tryReserve(centre, radius)) return null;
    const marker = createPlantMarker(dataset, row, radius);
    markers.push(marker);
    return { index, centre, marker };
  }

  /** Adds the next largest plants that fit, then their names, and returns their indexes. */
  function addFeaturedPlants(maxCount: number): number[] {
    const dots: Dot[] = [];
    while (dots.length < maxCount) {
      const index = takeHeaviest();
      if (index === null) break;
      const dot = tryAddDot(index);
      if (dot) dots.push(dot);
    }
    dots.forEach(({ marker, centre }) => {
      marker.label = placeLabel(marker, centre, frame, occupancy);
    });
    return dots.map(({ index }) => index);
  }

  /** Reserves room for all of a large cell's plants. Its ring has fewer, so it fits there. */
  function reserveLargeRing(cell: Cell): Point | null {
    const count = cell.end - cell.start;
    if (count < MIN_LARGE_RING_PLANTS) return null;
    const summary = summarizeCluster(mapIndex, [cell], frame);
    summariesByClusterId.set(cell.start, summary);
    const radius = scale.getClusterRadius(summary.weight, count);
    return radius < MIN_LARGE_RING_RADIUS ? null : occupancy.reserveNearest(summary.centre, radius);
  }

  /** Returns the plants that still need a marker. */
  function addUnclusteredPlants(runs: Run[]): Run[] {
    if (countIndexes(runs) > MAX_UNCLUSTERED_PLANTS) return runs;
    return listIndexes(runs)
      .filter((index) => tryAddDot(index) === null)
      .map((index) => ({ start: index, end: index + 1 }));
  }

  function addDisplacedDot(row: number): void {
    const radius = scale.getPlantRadius(weights[row]);
    const centre = occupancy.reserveNearest(frame.project(latSteps[row], lonSteps[row]), radius);
    markers.push(Object.assign(createPlantMarker(dataset, row, radius), frame.unproject(centre)));
  }

  function addCluster(id: number, runs: Run[], reservedCentre: Point | null): void {
    const cellSummary = summariesByClusterId.get(id);
    const { count, weight, mix, isUnbuilt, centre } =
      cellSummary?.count === countIndexes(runs)
        ? cellSummary
        : summarizeCluster(mapIndex, runs, frame);
    const radius = scale.getClusterRadius(weight, count);
    const { lat, lon } = frame.unproject(
      reservedCentre ?? occupancy.reserveNearest(centre, radius),
    );
    markers.push({ kind: 'cluster', id, lat, lon, radius, count, mix, isUnbuilt });
    runsByClusterId.set(id, runs);
  }

  const leadingIndexes = addFeaturedPlants(LEADING_PLANT_COUNT);
  const ringCentres = cells.map(reserveLargeRing);
  const featuredIndexes = leadingIndexes
    .concat(addFeaturedPlants(MAX_FEATURED_PLANTS - LEADING_PLANT_COUNT))
    .sort((a, b) => a - b);
  cells.forEach((cell, cellIndex) => {
    const runs = addUnclusteredPlants(excludeIndexes(cell, featuredIndexes));
    const count = countIndexes(runs);
    if (count === 1) addDisplacedDot(rows[runs[0].start]);
    else if (count > 1) addCluster(cell.start, runs, ringCentres[cellIndex]);
  });

  return {
    markers,
    getClusterRows: (id) => listIndexes(runsByClusterId.get(id) ?? []).map((index) => rows[index]),
  };
}

import type { Dataset } from '../dataset/dataset';
import { STEPS_PER_DEGREE } from '../dataset/format';
import { WORLD_POINTS, xOf, yOf } from '../util/projection';
import type { Bounds } from './markers';
import { CLUSTER_SPACING } from './markerSize';
import type { Cell, Quadtree } from './quadtree';

/** The plants of one cell, and the point at which a marker for them would stand. */
export interface Group {
  cell: Cell;
  /** Orders groups by their number of plants, with no ties. */
  weight: number;
  latSteps: number;
  lonSteps: number;
  x: number;
  y: number;
  /** The groups that stand too close for both to have a marker. */
  neighbors: Group[] | null;
  /** The group whose marker counts these plants, which may be this one. */
  leader: Group | null;
}

/** Where markers stand at one zoom. */
export interface Layout {
  findLeadersIn(bounds: Bounds): Group[];
  findLeaderAt(position: number): Group;
  /** The cells whose plants the leader's marker counts. */
  getCells(leader: Group): Cell[];
}

/** A group stands at the mean of at most this many of its plants. */
const SAMPLE_SIZE = 4;

/**
 * Each cell of a grid offers a marker, and gives way to a heavier one that stands too close. The
 * outcome depends on a cell's surroundings and never on the view, so markers keep still while the
 * map pans, yet only the cells near a view are ever worked out.
 */
export function layoutOf(
  dataset: Dataset,
  rows: readonly number[],
  tree: Quadtree,
  zoom: number,
): Layout {
  const { plants } = dataset;
  const spacing = CLUSTER_SPACING / (WORLD_POINTS * 2 ** zoom);
  // The finest grid in which a group's neighbours can only be in the eight cells around it.
  const level = Math.floor(-Math.log2(spacing));
  const side = 1 << level;
  const groups = new Map<number, Group | null>();

  /** `knownCell` is the cell at these coordinates, where the caller already has it. */
  function getGroupAt(column: number, y: number, knownCell?: Cell): Group | null {
    if (y < 0 || y >= side) return null;
    const x = column & (side - 1);
    let group = groups.get(y * side + x);
    if (group === undefined) {
      const cell = knownCell ?? tree.cellAt(level, x, y);
      group = cell && createGroup(cell);
      groups.set(y * side + x, group);
    }
    return group;
  }

  function createGroup(cell: Cell): Group {
    // The centres of full cells would line up as a grid. Their fullest quarters do not.
    const { start, end } = cell.end - cell.start > SAMPLE_SIZE ? getFullestQuarter(cell) : cell;
    const size = Math.min(SAMPLE_SIZE, end - start);
    let latSum = 0;
    let lonSum = 0;
    for (let taken = 0.5; taken < size; taken++) {
      const row = rows[(start + (taken * (end - start)) / size) | 0];
      latSum += plants.latSteps[row];
      lonSum += plants.lonSteps[row];
    }
    const latSteps = (latSum / size) | 0;
    const lonSteps = (lonSum / size) | 0;
    return {
      cell,
      weight: cell.end - cell.start + cell.start / rows.length,
      latSteps,
      lonSteps,
      x: xOf(lonSteps / STEPS_PER_DEGREE),
      y: yOf(latSteps / STEPS_PER_DEGREE),
      neighbors: null,
      leader: null,
    };
  }

  function getFullestQuarter(cell: Cell): Cell {
    return tree.quartersOf(cell).reduce((a, b) => (b.end - b.start > a.end - a.start ? b : a));
  }

  function getNeighbors(group: Group): Group[] {
    if (group.neighbors) return group.neighbors;
    const left = Math.floor((group.x - spacing) * side);
    const right = (group.x + spacing) * side;
    const top = Math.floor((group.y - spacing) * side);
    const bottom = (group.y + spacing) * side;
    const neighbors: Group[] = [];
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        if (x === group.cell.x && y === group.cell.y) continue;
        const other = getGroupAt(x, y);
        if (other === null) continue;
        // `x >> level` is -1 or 1 for a cell across the antimeridian, and 0 otherwise.
        const dx = other.x + (x >> level) - group.x;
        const dy = other.y - group.y;
        if (dx * dx + dy * dy < spacing * spacing) neighbors.push(other);
      }
    }
    group.neighbors = neighbors;
    return neighbors;
  }

  function getLeader(group: Group): Group {
    return (group.leader ??=
      getNeighbors(group).find(
        (neighbor) => neighbor.weight > group.weight && getLeader(neighbor) === neighbor,
      ) ?? group);
  }

  function findLeadersIn({ west, south, east, north }: Bounds): Group[] {
    const margin = spacing / 2;
    const left = Math.floor((xOf(west) - margin) * side);
    const right = Math.min(left + side - 1, Math.floor((xOf(east) + margin) * side));
    const cells = tree.cellsIn(level, {
      left: left & (side - 1),
      right: right & (side - 1),
      top: Math.floor((yOf(north) - margin) * side),
      bottom: Math.floor((yOf(south) + margin) * side),
    });
    return cells
      .map((cell) => getGroupAt(cell.x, cell.y, cell) as Group)
      .filter((group) => getLeader(group) === group);
  }

  function findLeaderAt(position: number): Group {
    const { x, y } = tree.cellHolding(level, position);
    return getLeader(getGroupAt(x, y) as Group);
  }

  function getCells(leader: Group): Cell[] {
    const cells = [leader.cell];
    for (const neighbor of getNeighbors(leader)) {
      if (getLeader(neighbor) === leader) cells.push(neighbor.cell);
    }
    return cells;
  }

  return { findLeadersIn, findLeaderAt, getCells };
}

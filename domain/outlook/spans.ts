import { getUnitTable } from '../dataset/unitTable';
import { PLANNED } from '../model/status';
import { isOpenRange } from '../util/range';
import { removeFloatNoise, sumOf } from '../util/sum';
import type { Fleet } from './fleet';

/** The unit counts at the end of each year from `fromYear` to `untilYear - 1`, which can be none. */
type SpanVisitor = (unitIndex: number, fromYear: number, untilYear: number) => void;

/**
 * Visits every unit of the fleet, planned ones too, plant by plant. A unit has one span, its service
 * years, unless the fleet's `plantMwRange` cuts years out of it.
 */
export function forEachSpan(fleet: Fleet, visit: SpanVisitor): void {
  const { dataset, rows, unitMw, openYear, closeYear, plantMwRange } = fleet;
  if (!isOpenRange(plantMwRange)) return rows.forEach(createRangeWalker(fleet, visit));

  const { offsets } = getUnitTable(dataset);
  for (let rowIndex = 0, rowCount = rows.length; rowIndex < rowCount; rowIndex++) {
    const row = rows[rowIndex];
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      if (unitMw[index] > 0) visit(index, openYear[index], closeYear[index]);
    }
  }
}

/** Like the year slider, tests a plant's capacity against the range anew in each year. */
function createRangeWalker(fleet: Fleet, visit: SpanVisitor): (row: number) => void {
  const { dataset, unitMw, openYear, closeYear, plantMwRange, includesPlanned } = fleet;
  const { offsets, status } = getUnitTable(dataset);
  const isInRange = (mw: number): boolean =>
    removeFloatNoise(mw) >= (plantMwRange.min ?? 0) &&
    removeFloatNoise(mw) <= (plantMwRange.max ?? Infinity);

  function visitAlone(index: number): void {
    if (isInRange(unitMw[index])) visit(index, openYear[index], closeYear[index]);
  }

  function visitTogether(indexes: readonly number[]): void {
    const changeYears = indexes.flatMap((index) => [openYear[index], closeYear[index]]);
    const years = [...new Set(changeYears)].sort((a, b) => a - b);
    years.forEach((year, yearIndex) => {
      const running = indexes.filter((index) => openYear[index] <= year && year < closeYear[index]);
      if (!isInRange(sumOf(running, (index) => unitMw[index]))) return;
      for (const index of running) visit(index, year, years[yearIndex + 1]);
    });
  }

  return (row) => {
    const serving: number[] = [];
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      if (unitMw[index] === 0) continue;
      const isCounted = includesPlanned || status[index] !== PLANNED;
      if (isCounted && openYear[index] < closeYear[index]) serving.push(index);
      else visitAlone(index);
    }
    if (serving.length > 1) visitTogether(serving);
    else serving.forEach(visitAlone);
  };
}

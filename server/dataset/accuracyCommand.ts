import { sharePct } from '../../domain/util/sum';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { loadSources } from './build';
import { computeScore, type Sample } from './co2/accuracy';
import { assignCo2 } from './co2/assign';
import { computeLikelyRanges, getRangeGroup, isInRange, type Range } from './co2/likelyRanges';
import { assemblePlants } from './plants/assemble';
import { selectRows } from './plants/select';
import { groupBy, roundTo } from './util/collections';

/** Prints one row for each group of `samples`. */
function printScores(
  samples: readonly Sample[],
  ranges: ReadonlyMap<string, Range>,
  getGroup: (sample: Sample) => string,
): void {
  const rows = [...groupBy(samples, getGroup)].map(([group, members]) => {
    const { error, totalRatio } = computeScore(members);
    const heldOutResults = members.flatMap((sample) => {
      const range = ranges.get(getRangeGroup(sample.plant, sample.basis));
      return sample.isHeldOut && range ? isInRange(sample, range) : [];
    });
    const inRangeCount = heldOutResults.filter(Boolean).length;
    const row = {
      plants: members.length,
      'error, %': roundTo(error * 100, 1),
      'total ÷ reported': roundTo(totalRatio, 2),
      'held out': heldOutResults.length,
      'in range, %': Math.round(sharePct(inRangeCount, heldOutResults.length)),
      ...(ranges.has(group) && { range: ranges.get(group)?.join(' to ') }),
    };
    return [group, row] as const;
  });
  console.table(Object.fromEntries(rows.sort(([a], [b]) => a.localeCompare(b))));
}

runCommand(async () => {
  const data = await loadSources(readSettings(process.env), console.error);
  const { samples } = assignCo2(assemblePlants(selectRows(data.rows).rows, data.findRegion), data);
  if (samples.length === 0) throw new Error('Accuracy cannot be measured without a registry.');

  const ranges = computeLikelyRanges(samples);
  console.log('Plants with a report of their own. Error is Σ|figure − reported| ÷ Σ reported.');
  console.log('Likely ranges are set on half of the plants, and tested on the held-out half.');
  printScores(samples, ranges, ({ registryId, basis }) => `${registryId}, ${basis}`);
  printScores(samples, ranges, ({ plant, basis }) => getRangeGroup(plant, basis));
  printScores(samples, ranges, ({ basis }) => `all, ${basis}`);
});

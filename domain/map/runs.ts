/** Positions in a list of rows, from `start` up to but not including `end`. */
export interface Run {
  start: number;
  end: number;
}

export function countIn(runs: readonly Run[]): number {
  let count = 0;
  for (let at = 0; at < runs.length; at++) count += runs[at].end - runs[at].start;
  return count;
}

/** What is left of the runs outside `gap`. */
export function without(runs: readonly Run[], gap: Run): Run[] {
  return runs
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, gap.start) },
      { start: Math.max(start, gap.end), end },
    ])
    .filter(({ start, end }) => start < end);
}

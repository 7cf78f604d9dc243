/**
 * Converts the stakes in one asset to fractions that sum to at most 1. Null shares split equally
 * what the stated ones leave, and stated shares that exceed 100% in all are scaled down.
 */
export function splitShares(sharePcts: readonly (number | null)[]): number[] {
  let statedPct = 0;
  let unstatedCount = 0;
  for (const sharePct of sharePcts) {
    if (sharePct === null) unstatedCount++;
    else statedPct += sharePct;
  }
  const totalPct = Math.max(statedPct, 100);
  const equalPct = (totalPct - statedPct) / unstatedCount;
  return sharePcts.map((sharePct) => (sharePct ?? equalPct) / totalPct);
}

import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { loadSources } from './build';
import {
  METHODS,
  isLargeFossil,
  rangeCoverageOf,
  scoreOf,
  trialOf,
  type Trial,
} from './co2/accuracy';
import { fitModel } from './co2/fit';
import type { ReportedSite } from './co2/reportedSites';
import { roundTo } from './util/collections';

function burnsCoal({ operating }: ReportedSite): boolean {
  return operating.some(({ plant }) => plant.fuel === 'coal');
}

function printScores(trial: Trial): void {
  const groups = {
    'Held-out half (odd EIA ids)': trial.heldOut,
    'Held-out half, sites with coal': trial.heldOut.filter(burnsCoal),
    'Held-out half, gas and oil sites': trial.heldOut.filter((site) => !burnsCoal(site)),
    'Held-out half, sites unchanged since the report': trial.heldOut.filter(
      (site) => site.isUnchanged,
    ),
    'Fitting half (even EIA ids)': trial.fitting,
  };
  console.log('US fossil sites of 100 MW and more, with reported factors switched off.');
  console.log('Error is Σ|estimate − reported| ÷ Σ reported. The dataset uses the unit model.');
  for (const [title, sites] of Object.entries(groups)) {
    const rows = Object.entries(METHODS).map(([method, apply]) => {
      apply(trial);
      const score = scoreOf(sites.filter(isLargeFossil));
      const row = {
        sites: score.siteCount,
        'error, %': roundTo(score.error * 100, 1),
        correlation: roundTo(score.correlation, 2),
        'total ÷ reported': roundTo(score.totalRatio, 2),
      };
      return [method, row];
    });
    console.log(`\n${title}`);
    console.table(Object.fromEntries(rows));
  }
  METHODS['Unit model'](trial);
  const coveragePct = Math.round(rangeCoverageOf(trial.heldOut) * 100);
  console.log(
    `\nThe likely range holds the reported CO₂ of ${coveragePct}% of held-out plants of any size.`,
  );
  console.log(
    'Climate TRACE reports a correlation of 0.89 for its baseline method and 0.95 overall.',
  );
}

runCommand(async () => {
  const { values } = parseArgs({ options: { fit: { type: 'boolean' } } });
  const data = await loadSources(readSettings(process.env), console.error);
  if (data.reports.size === 0) throw new Error('Accuracy cannot be measured without eGRID.');
  const trial = trialOf(data);
  if (values.fit) console.log(fitModel(trial));
  else printScores(trial);
});

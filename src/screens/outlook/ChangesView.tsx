import type { ReactElement } from 'react';
import { getChanges } from '../../../domain/outlook/changes';
import { describeFutureCapacity } from '../../../domain/outlook/outlookBasis';
import { OUTLOOK_YEARS, sumFuels } from '../../../domain/outlook/years';
import { useAppTheme } from '../../theme';
import { BarChart } from '../shared/charts/BarChart';
import { inPowerUnits } from '../shared/charts/scales';
import { ChartSection } from '../shared/share/ChartSection';
import { BelowFold } from '../shared/ui/BelowFold';
import { UndatedSection } from './UndatedSection';
import { createYearAxis, formatSubject, type ViewProps } from './viewProps';
import { YearChanges } from './YearChanges';

export function ChangesView(props: ViewProps): ReactElement {
  const { scope, year } = props;
  const { primary, caution } = useAppTheme().colors;
  const { added, closed } = getChanges(scope.fleet);
  const series = [
    { label: 'Added', grid: added.datedMw, sign: 1, color: primary },
    { label: 'Added, est.', grid: added.estimatedMw, sign: 1, color: primary, isDashed: true },
    { label: 'Closed', grid: closed.datedMw, sign: -1, color: caution },
    { label: 'Closed, est.', grid: closed.estimatedMw, sign: -1, color: caution, isDashed: true },
  ].map(({ grid, sign, ...style }) => ({
    ...style,
    key: style.label,
    values: OUTLOOK_YEARS.map((each) => sign * sumFuels(grid, each)),
  }));

  return (
    <>
      <ChartSection
        title="Additions and closures"
        caption="Dashed where the year is our estimate"
        subject={formatSubject(scope)}
        footnote="What today’s plans imply, not a forecast. Past years omit undated units."
        getSources={() => describeFutureCapacity(scope.fleet).sources}
      >
        <BarChart
          label="Capacity added and closed each year"
          totalLabel="Net"
          {...createYearAxis(props)}
          {...inPowerUnits(series)}
        />
      </ChartSection>
      <BelowFold>
        <YearChanges scope={scope} year={year} />
        <UndatedSection scope={scope} />
      </BelowFold>
    </>
  );
}

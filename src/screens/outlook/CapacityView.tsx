import type { ReactElement } from 'react';
import { getOutlook } from '../../../domain/outlook/outlook';
import { describeFutureCapacity } from '../../../domain/outlook/outlookBasis';
import { useAppTheme } from '../../theme';
import { AreaChart } from '../shared/charts/AreaChart';
import { createFuelSeries } from '../shared/charts/fuelSeries';
import { inPowerUnits } from '../shared/charts/scales';
import { ChartSection } from '../shared/share/ChartSection';
import { BelowFold } from '../shared/ui/BelowFold';
import { CoalExitCard } from './CoalExitCard';
import { UndatedSection } from './UndatedSection';
import { createYearAxis, formatSubject, type ViewProps } from './viewProps';
import { YearChanges } from './YearChanges';

export function CapacityView(props: ViewProps): ReactElement {
  const { scope, year } = props;
  const { colors } = useAppTheme();
  return (
    <>
      <ChartSection
        title="Capacity by fuel"
        caption="What today’s plans imply, not a forecast"
        subject={formatSubject(scope)}
        footnote="Listed plants at each year’s end. Past years omit undated units."
        getSources={() => describeFutureCapacity(scope.fleet).sources}
      >
        <AreaChart
          label="Capacity by fuel at each year’s end"
          {...createYearAxis(props)}
          {...inPowerUnits(createFuelSeries(getOutlook(scope.fleet).capacityMw, colors))}
        />
      </ChartSection>
      <BelowFold>
        <CoalExitCard scope={scope} />
        <YearChanges scope={scope} year={year} />
        <UndatedSection scope={scope} />
      </BelowFold>
    </>
  );
}

import type { ReactElement } from 'react';
import { co2, formatCo2 } from '../../../domain/format/format';
import { STATUS_PROFILES } from '../../../domain/model/status';
import {
  COMMITTED_STATUSES,
  getCommittedCo2T,
  getOutlook,
  listCommittedPlants,
} from '../../../domain/outlook/outlook';
import { describeCommittedCo2 } from '../../../domain/outlook/outlookBasis';
import { OUTLOOK_YEARS, sumFuels } from '../../../domain/outlook/years';
import { FIRST_YEAR, getReleaseYear } from '../../../domain/timeline/serviceYears';
import { useAppTheme } from '../../theme';
import { AreaChart } from '../shared/charts/AreaChart';
import { createFuelSeries } from '../shared/charts/fuelSeries';
import { PlantsFact } from '../shared/plant/PlantsFact';
import { ChartSection } from '../shared/share/ChartSection';
import { BelowFold } from '../shared/ui/BelowFold';
import { RowsCard } from '../shared/ui/Card';
import { EmptyState } from '../shared/ui/EmptyState';
import { Section } from '../shared/ui/Section';
import type { OutlookScope } from './useOutlookScope';
import { createYearAxis, formatSubject, type ViewProps } from './viewProps';
import { YearChanges } from './YearChanges';

const TONNES_PER_UNIT: Record<string, number> = { t: 1, kt: 1e3, Mt: 1e6, Gt: 1e9 };

export function Co2View(props: ViewProps): ReactElement {
  const { scope, year } = props;
  const { fleet } = scope;
  const { colors } = useAppTheme();
  if (COMMITTED_STATUSES.every((status) => getCommittedCo2T(fleet, status) === 0)) {
    return (
      <EmptyState
        icon="leaf"
        title="No CO₂ is committed"
        text="None of these plants is set to emit fossil CO₂."
      />
    );
  }

  const releaseYear = getReleaseYear(fleet.dataset);
  const { annualCo2T } = getOutlook(fleet);
  const futureCo2T = annualCo2T.map((values) => values.slice(releaseYear - FIRST_YEAR));
  const { unit } = co2(Math.max(...OUTLOOK_YEARS.map((each) => sumFuels(annualCo2T, each))));
  return (
    <>
      <ChartSection
        title="Annual CO₂"
        caption="Listed plants at today’s rates, not a forecast"
        subject={formatSubject(scope)}
        getSources={() => describeCommittedCo2(fleet).sources}
      >
        <AreaChart
          label="Annual CO₂ by fuel"
          {...createYearAxis(props, releaseYear)}
          series={createFuelSeries(futureCo2T, colors)}
          unit={unit}
          valuesPerUnit={TONNES_PER_UNIT[unit]}
          format={formatCo2}
        />
      </ChartSection>
      <BelowFold>
        <CommittedSection scope={scope} />
        <YearChanges scope={scope} year={Math.max(year, releaseYear)} />
      </BelowFold>
    </>
  );
}

function CommittedSection({ scope }: { scope: OutlookScope }): ReactElement {
  const { fleet } = scope;
  return (
    <Section
      title="Committed CO₂"
      caption={`From ${getReleaseYear(fleet.dataset)} until each unit closes`}
    >
      <RowsCard>
        {COMMITTED_STATUSES.map((status) => (
          <PlantsFact
            key={status}
            label={STATUS_PROFILES[status].label}
            subject={`Committed CO₂: ${formatSubject(scope)}`}
            basis={status === 'planned' && !fleet.includesPlanned ? 'Not in the total' : undefined}
            amountKind="committedCo2T"
            total={getCommittedCo2T(fleet, status)}
            format={formatCo2}
            getPlants={() => listCommittedPlants(fleet, status)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

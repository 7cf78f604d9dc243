import type { ReactElement } from 'react';
import { FUEL_PROFILES } from '../../../../domain/model/fuels';
import {
  COAL_HORIZON_YEARS,
  coalPhaseOutOf,
  type CountryCoal,
} from '../../../../domain/rankings/coal';
import { MAX_YEARS_PAST } from '../../../../domain/timeline/retirement';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { useAppTheme } from '../../../theme';
import { BarChart } from '../charts/BarChart';
import { inPowerUnits, powerFormatFor, yearStep } from '../charts/scales';
import { Card, RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';

const LIFE_YEARS = FUEL_PROFILES.coal.typicalLifetimeYears;

/** How far one country is in leaving coal, or without `coal`, the world. */
export function CoalPanel({ coal }: { coal?: CountryCoal }): ReactElement {
  const { colors } = useAppTheme();
  const currentYear = useCurrentYear();
  const { world, closureYears } = coalPhaseOutOf(useDataset(), currentYear);
  const fleet = coal?.fleet ?? world;
  const format = powerFormatFor(fleet.operatingMw);
  const isRunning = fleet.operatingMw > 0;
  const targetYear = coal?.country.coalPhaseOutYear;
  const isLate = isRunning && !!targetYear && targetYear < currentYear;
  const retiredMw = closureYears.map((year) => fleet.retiredMwByYear.get(year) ?? 0);
  const latestClosure = retiredMw.map((mw) => mw > 0).lastIndexOf(true);

  return (
    <>
      <RowsCard>
        <Fact label="Operating" value={format(fleet.operatingMw)} />
        {isRunning && (
          <Fact
            label={`Retiring within ${COAL_HORIZON_YEARS} years`}
            value={format(fleet.retiringMw)}
            basis={`Estimated: units ${LIFE_YEARS - COAL_HORIZON_YEARS} to ${LIFE_YEARS + MAX_YEARS_PAST} years old, against a typical life of ${LIFE_YEARS}`}
          />
        )}
        {isRunning && (
          <Fact
            label={`Over ${MAX_YEARS_PAST} years past typical life`}
            value={format(fleet.longPastMw)}
            basis="Still operating, and not counted as retiring"
          />
        )}
        {isRunning && (
          <Fact
            label="Announced closures"
            value={format(fleet.announcedMw)}
            basis={`${currentYear} to ${currentYear + COAL_HORIZON_YEARS}, units of any age`}
          />
        )}
        {fleet.announcedPassedMw > 0 && (
          <Fact
            label="Announced date passed"
            value={format(fleet.announcedPassedMw)}
            basis="Not listed as closed"
          />
        )}
        {fleet.mothballedMw > 0 && <Fact label="Mothballed" value={format(fleet.mothballedMw)} />}
        {coal?.exitYear && (
          <Fact
            label="Last coal plant closed"
            value={String(coal.exitYear)}
            basis="Or changed fuel. Small plants may be unlisted."
          />
        )}
        {coal && (isRunning || targetYear) && (
          <Fact
            label="Phase-out year"
            value={String(targetYear ?? 'None listed')}
            basis={`National target, as Global Energy Monitor lists it${isLate ? '. The year has passed.' : ''}`}
          />
        )}
      </RowsCard>
      {latestClosure >= 0 && (
        <Card>
          <BarChart
            label="Coal capacity retired each year"
            steps={closureYears.map((year) => yearStep(year, `Retired in ${year}`))}
            initialStep={latestClosure}
            {...inPowerUnits([
              { key: 'coal', label: 'Coal retired', color: colors.fuel.coal, values: retiredMw },
            ])}
          />
        </Card>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { FUEL_PROFILES } from '../../../../domain/model/fuels';
import {
  COAL_HORIZON_YEARS,
  getCoalPhaseOut,
  listCoalPlants,
  type CoalMeasure,
  type CountryCoal,
} from '../../../../domain/rankings/coal';
import { MAX_YEARS_PAST } from '../../../../domain/timeline/retirement';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { powerFormatFor } from '../charts/scales';
import { PlantsFact } from '../plant/PlantsFact';
import { RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';

const LIFE_YEARS = FUEL_PROFILES.coal.typicalLifetimeYears;

/** While coal operates, a zero in these is worth stating. */
const CORE_MEASURES: CoalMeasure[] = ['announcedMw', 'retiringMw'];

interface MeasureText {
  measure: CoalMeasure;
  label: string;
  basis?: string;
  showsAnnouncements?: boolean;
}

function listMeasureTexts(currentYear: number): MeasureText[] {
  const lastYear = currentYear + COAL_HORIZON_YEARS;
  return [
    { measure: 'operatingMw', label: 'Operating' },
    {
      measure: 'announcedMw',
      label: 'Announced closures',
      basis: `${currentYear} to ${lastYear}`,
      showsAnnouncements: true,
    },
    { measure: 'announcedLaterMw', label: `Announced after ${lastYear}`, showsAnnouncements: true },
    {
      measure: 'announcedPassedMw',
      label: 'Announced date passed',
      basis: 'Not listed as closed',
      showsAnnouncements: true,
    },
    {
      measure: 'retiringMw',
      showsAnnouncements: true,
      label: `Retiring within ${COAL_HORIZON_YEARS} years`,
      basis: `Estimated: units ${LIFE_YEARS - COAL_HORIZON_YEARS} to ${LIFE_YEARS + MAX_YEARS_PAST} years old`,
    },
    {
      measure: 'longPastMw',
      showsAnnouncements: true,
      label: `Over ${LIFE_YEARS + MAX_YEARS_PAST} years old`,
      basis: 'Too old to be in that estimate',
    },
    { measure: 'constructionMw', label: 'Under construction' },
    { measure: 'plannedMw', label: 'Planned' },
    { measure: 'mothballedMw', label: 'Mothballed' },
  ];
}

/** The totals of one country's coal or, without `coal`, the world's. Each opens its plants. */
export function CoalFacts({ coal }: { coal?: CountryCoal }): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const fleet = coal?.fleet ?? getCoalPhaseOut(dataset, currentYear).world;
  const isRunning = fleet.operatingMw > 0;
  const targetYear = coal?.country.coalPhaseOutYear;
  const isLate = isRunning && !!targetYear && targetYear < currentYear;
  const isShown = ({ measure }: MeasureText): boolean =>
    fleet[measure] > 0 ||
    measure === 'operatingMw' ||
    (isRunning && CORE_MEASURES.includes(measure));

  return (
    <RowsCard>
      {listMeasureTexts(currentYear)
        .filter(isShown)
        .map(({ measure, ...text }) => (
          <PlantsFact
            {...text}
            key={measure}
            subject={`${coal?.country.name ?? 'World'}, coal`}
            total={fleet[measure]}
            format={powerFormatFor(fleet.operatingMw)}
            getPlants={() => listCoalPlants(dataset, currentYear, measure, coal?.country.code)}
          />
        ))}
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
  );
}

import type { ReactElement } from 'react';
import { formatCo2, formatNumber, formatPct, formatPower } from '../../../domain/format/format';
import { conflictingCo2 } from '../../../domain/rankings/caveats';
import { formatCo2PerKwh, type Country } from '../../../domain/rankings/countries';
import { coverageOf, generationSharesOf } from '../../../domain/rankings/national';
import { CaveatNote } from '../shared/rankings/Caveats';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';

export function KeyFigures({ country }: { country: Country }): ReactElement {
  const coverage = coverageOf(country);
  const generation = generationSharesOf(country);
  return (
    <>
      <Section title="Key figures">
        <RowsCard>
          <Fact label="Operating plants" value={formatNumber(country.operatingCount)} />
          <Fact label="Coal capacity" value={formatPower(country.coalMw)} />
          <Fact
            label="Renewable share of capacity"
            value={formatPct(country.renewableSharePct)}
            basis="Listed plants only"
          />
          {generation && (
            <Fact
              label="Renewable share of generation"
              value={formatPct(generation.renewablePct)}
              basis={`Whole country, ${generation.year} (Ember)`}
            />
          )}
          {coverage && (
            <Fact
              label="National capacity covered"
              value={formatPct(coverage.listedPct)}
              basis={`Ember counts ${formatPower(coverage.nationalMw)} for ${coverage.year}${
                coverage.listedPct > 100
                  ? '. The list can exceed it with newer plants and storage.'
                  : ', rooftop solar and small plants included'
              }`}
            />
          )}
        </RowsCard>
      </Section>
      <Section title="CO₂" caption="Estimated for the listed plants">
        <RowsCard>
          <Fact label="Annual CO₂" value={formatCo2(country.annualCo2T)} />
          <Fact label="Carbon intensity" value={formatCo2PerKwh(country)} />
        </RowsCard>
        <CaveatNote caveats={conflictingCo2(country)} />
      </Section>
    </>
  );
}

import { useMemo, type ReactElement } from 'react';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { formatCo2, formatCount, formatPower } from '../../../domain/format/format';
import { createCompanyFilter, type Portfolio } from '../../../domain/owners/portfolio';
import { namesakesOf } from '../../../domain/search/namesakes';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { ChartSection } from '../shared/share/ChartSection';
import { RowsCard } from '../shared/ui/Card';
import { Chip, Chips } from '../shared/ui/Chip';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';
import { Section } from '../shared/ui/Section';

export function OwnerOverview({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { name, whole, countries } = portfolio;
  const dataset = useDataset();
  const goTo = useGoTo();
  const namesakes = useMemo(() => namesakesOf(dataset, name), [dataset, name]);
  const otherSpellings = portfolio.spellings.filter((spelling) => spelling !== name);
  return (
    <>
      {whole.operatingCount > 0 && (
        <>
          <ChartSection
            title="Fuel mix"
            caption="Operating capacity of whole plants"
            subject={name}
            getSources={() =>
              describeTotalCapacity(
                dataset,
                portfolio.holdings.map(({ row }) => row),
              ).sources
            }
            hasOwnCard
          >
            <CapacityByFuel
              mwByFuel={whole.mwByFuel}
              onPressFuel={(fuel) =>
                goTo.filterOnMap({ ...createCompanyFilter(portfolio), fuels: [fuel] })
              }
            />
          </ChartSection>
          <Section title="Countries" caption="Whole plants, with their estimated CO₂">
            <RowsCard>
              {countries.map(({ country, totals }) => (
                <ListRow
                  key={country.code}
                  testID="owner-country"
                  title={country.name}
                  subtitle={formatCount(totals.operatingCount, 'plant')}
                  value={formatPower(totals.capacityMw)}
                  valueCaption={`${formatCo2(totals.annualCo2T)} a year`}
                  onPress={() => goTo.country(country.code)}
                >
                  <FuelMixBar mwByFuel={totals.mwByFuel} height={6} />
                </ListRow>
              ))}
            </RowsCard>
          </Section>
        </>
      )}
      {namesakes.length > 0 && (
        <Section
          title="Similar names"
          caption="Their plants count above only where this company is named too"
        >
          <Chips>
            {namesakes.map((other) => (
              <Chip key={other} role="button" label={other} onPress={() => goTo.owner(other)} />
            ))}
          </Chips>
        </Section>
      )}
      <Muted>
        Counts the plants whose source names this company as an owner or a parent
        {otherSpellings.length > 0 && `, also spelled “${otherSpellings.join('” or “')}”`}. Many
        wind, solar and hydro plants name only a project company, so it may hold more.
      </Muted>
    </>
  );
}

import type { ReactElement } from 'react';
import { formatCo2, formatCount } from '../../../domain/format/format';
import type { Portfolio } from '../../../domain/owners/portfolio';
import { powerFormatFor } from '../shared/charts/scales';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { ListRow } from '../shared/ui/ListRow';
import { TopRowsSection } from './TopRowsSection';

export function OwnerCountries({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { name, countries } = portfolio;
  const goTo = useGoTo();
  const formatPart = powerFormatFor(portfolio.totals.operating.capacityMw);
  return (
    <TopRowsSection
      title="Countries"
      items={countries}
      getKey={({ country }) => country.code}
      getCapacityMw={({ totals }) => totals.capacityMw}
      renderRow={({ country, totals }) => (
        <ListRow
          testID="owner-country"
          title={country.name}
          subtitle={formatCount(totals.plantCount, 'plant')}
          value={formatPart(totals.capacityMw)}
          valueCaption={`${formatCo2(totals.annualCo2T)} CO₂`}
          onPress={() => goTo.screen('Holdings', { name, areaId: `country:${country.code}` })}
        >
          <FuelMixBar mwByFuel={totals.mwByFuel} height={6} />
        </ListRow>
      )}
    />
  );
}

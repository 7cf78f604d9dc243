import type { ReactElement } from 'react';
import { findCountry } from '../../../domain/dataset/dataset';
import { formatNumber } from '../../../domain/format/format';
import { GRID_FUEL_PROFILES } from '../../../domain/grid/fuels';
import type { WallClock } from '../../../domain/grid/wallClock';
import type { GridSnapshot } from '../../../domain/grid/wire';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Note } from '../shared/ui/Note';
import { Section } from '../shared/ui/Section';

interface GridSourceProps {
  snapshot: GridSnapshot;
  clock: WallClock;
}

/** Where the figures come from, and what they count. */
export function GridSource({ snapshot, clock }: GridSourceProps): ReactElement {
  const { countryCode, thermalGPerKwh, caveat } = snapshot;
  const country = findCountry(useDataset(), countryCode);
  const goTo = useGoTo();
  return (
    <Section title="Source and basis">
      {caveat ? <Note>{caveat}</Note> : null}
      <RowsCard>
        <Fact label="Source" value={snapshot.source} basis={snapshot.credit} />
        <Fact label="Last fetched" value={clock.dateAndTime(Date.parse(snapshot.fetchedAt))} />
        <Fact
          label="Basis"
          value="Direct CO₂ of domestic generation"
          basis="Estimated with the country’s own factor for each fuel. Imports, exports and storage are not counted."
        />
        {thermalGPerKwh !== null && (
          <Fact
            label={GRID_FUEL_PROFILES.thermal.label}
            value={`${formatNumber(thermalGPerKwh)} g/kWh`}
            basis="The source gives its fossil fuels as one figure, so this factor is an average."
          />
        )}
        {snapshot.unknownPct > 0 && (
          <Fact
            label={GRID_FUEL_PROFILES.other.label}
            value={`${formatNumber(FUEL_PROFILES.other.emissionFactorTPerMwh * 1000)} g/kWh`}
            basis="Output whose fuel the source does not name. It is not counted as renewable."
          />
        )}
      </RowsCard>
      {country && (
        <Button mode="outlined" icon="factory" onPress={() => goTo.country(countryCode)}>
          Plants in {country.name}
        </Button>
      )}
    </Section>
  );
}

import { memo } from 'react';
import { formatMw, formatPct } from '../../../domain/format/format';
import { GRID_FUEL_PROFILES } from '../../../domain/grid/fuels';
import { sharesOf } from '../../../domain/grid/headline';
import { useAppTheme } from '../../theme';
import { gridFuelColor } from '../../theme/gridColors';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { ProportionBar } from '../shared/ui/Bars';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';
import { Section } from '../shared/ui/Section';
import type { SnapshotProps } from './SnapshotProps';

export const OutputByFuel = memo(function OutputByFuel({ snapshot, clock }: SnapshotProps) {
  const { scheme } = useAppTheme();
  return (
    <Section
      title="Output by fuel"
      caption={`Mean of ${clock.formatPeriod(Date.parse(snapshot.headlineHour))}`}
    >
      <RowsCard>
        {sharesOf(snapshot).map(({ fuel, mw, pct }) => {
          const { label, plantFuel } = GRID_FUEL_PROFILES[fuel];
          const color = gridFuelColor(fuel, scheme);
          return (
            <ListRow
              key={fuel}
              testID={`output:${fuel}`}
              leading={<FuelIcon fuel={plantFuel} color={color} />}
              title={label}
              subtitle={formatPct(pct)}
              value={formatMw(mw)}
            >
              <ProportionBar fraction={pct / 100} color={color} />
            </ListRow>
          );
        })}
      </RowsCard>
    </Section>
  );
});

import type { ReactElement } from 'react';
import { listZoneEntries } from '../../../domain/grid/list';
import type { GridList } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import type { Live } from '../../services/grid/useGrid';
import { GridRow } from '../shared/grid/GridRow';
import { useOpenGrid } from '../shared/grid/useOpenGrid';
import { RowsCard } from '../shared/ui/Card';
import { Section } from '../shared/ui/Section';

interface ZoneListProps {
  countryCode: string;
  live: Live<GridList>;
}

export function ZoneList({ countryCode, live }: ZoneListProps): ReactElement {
  const nowMs = useNowMs();
  const openGrid = useOpenGrid();
  return (
    <Section title="Zones" caption="Each zone’s own latest hour">
      <RowsCard>
        {listZoneEntries(live.response, countryCode).map((entry) => (
          <GridRow
            key={entry.zone}
            hidesCountry
            entry={entry}
            nowMs={nowMs}
            lastRefreshFailed={live.lastRefreshFailed}
            onPress={openGrid}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { formatCount, formatPct, formatPower } from '../../../../domain/format/format';
import { FUEL_PROFILES, rankFuels } from '../../../../domain/model/fuels';
import { STATUS_PROFILES } from '../../../../domain/model/status';
import { getUnbuiltTotals } from '../../../../domain/rankings/areas';
import { sharePct } from '../../../../domain/util/sum';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { BatteryCoverageNote } from '../plant/BatteryCoverageNote';
import { FuelMixBar } from '../plant/FuelMixBar';
import { RowsCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import type { AreaProps } from './AreaPage';

/** What is under construction and planned in an area. `children` are further rows at its end. */
export function BeingBuiltSection(props: AreaProps & { children?: ReactNode }): ReactElement {
  const { area, children } = props;
  const goTo = useGoTo();
  const totals = getUnbuiltTotals(useDataset(), area).filter(({ plantCount }) => plantCount > 0);
  return (
    <Section title="The years ahead">
      <RowsCard>
        {totals.map(({ status, plantCount, capacityMw, mwByFuel }) => {
          const [{ fuel, mw }] = rankFuels(mwByFuel);
          const share = formatPct(sharePct(mw, capacityMw));
          return (
            <ListRow
              key={status}
              testID={`unbuilt:${status}`}
              title={STATUS_PROFILES[status].label}
              subtitle={`${formatCount(plantCount, 'plant')} · ${share} ${FUEL_PROFILES[fuel].label.toLowerCase()}`}
              value={formatPower(capacityMw)}
              onPress={() =>
                goTo.filterOnMap({ ...area.area, statuses: [status] }, { mode: 'table' })
              }
            >
              <FuelMixBar mwByFuel={mwByFuel} />
            </ListRow>
          );
        })}
        <ListRow
          leading={<Icon name="crane" size={24} />}
          title="Being built"
          subtitle={totals.length > 0 ? 'By fuel and company' : 'No project is listed here'}
          onPress={() => goTo.screen('BeingBuilt', { areaId: area.id })}
        />
        {children}
      </RowsCard>
      {totals.some(({ mwByFuel }) => mwByFuel.storage > 0) && <BatteryCoverageNote />}
    </Section>
  );
}

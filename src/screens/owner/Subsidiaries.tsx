import type { ReactElement } from 'react';
import { formatPct, formatPower } from '../../../domain/format/format';
import type { Portfolio, Subsidiary } from '../../../domain/owners/portfolio';
import { powerFormatFor } from '../shared/charts/scales';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ProportionBar } from '../shared/ui/Bars';
import { ListRow } from '../shared/ui/ListRow';
import { SubsetRow } from './SubsetRow';
import { TopRowsSection } from './TopRowsSection';

export function Subsidiaries({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { subsidiaries, totals } = portfolio;
  const goTo = useGoTo();
  const formatPart = powerFormatFor(totals.operating.capacityMw);
  const largestMw = subsidiaries[0]?.capacityMw;
  return (
    <TopRowsSection
      title="Subsidiaries"
      caption="And stakes in joint ventures"
      items={subsidiaries}
      getKey={({ name }) => name}
      getCapacityMw={({ capacityMw }) => capacityMw}
      renderRow={(subsidiary) => (
        <ListRow
          testID="subsidiary"
          title={subsidiary.name}
          subtitle={formatStake(subsidiary)}
          value={formatPart(subsidiary.capacityMw)}
          onPress={() => goTo.owner(subsidiary.name)}
        >
          <ProportionBar fraction={subsidiary.capacityMw / largestMw} />
        </ListRow>
      )}
    >
      {totals.direct.plantCount > 0 && <SubsetRow portfolio={portfolio} subset="direct" />}
    </TopRowsSection>
  );
}

function formatStake({ sharePct, wholeMw, isAssumed }: Subsidiary): string {
  const stake =
    sharePct === 100 ? 'Counted in full' : `${formatPct(sharePct, 1)} of ${formatPower(wholeMw)}`;
  return isAssumed ? `${stake}, assumed` : stake;
}

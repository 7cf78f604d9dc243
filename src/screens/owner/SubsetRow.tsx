import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/format/format';
import type { Portfolio } from '../../../domain/owners/portfolio';
import { SUBSETS, type SubsetId } from '../../../domain/owners/subsets';
import { useAppTheme } from '../../theme';
import { powerFormatFor } from '../shared/charts/scales';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';
import { Section } from '../shared/ui/Section';

interface SubsetRowProps {
  portfolio: Portfolio;
  subset: SubsetId;
  showsFuelMix?: boolean;
}

/** One total of a company, which opens the plants that add up to it. */
export function SubsetRow({ portfolio, subset, showsFuelMix }: SubsetRowProps): ReactElement {
  const goTo = useGoTo();
  const { colors } = useAppTheme();
  const { label, note } = SUBSETS[subset];
  const { plantCount, capacityMw, mwByFuel } = portfolio.totals[subset];
  const formatPart = powerFormatFor(Math.max(portfolio.totals.operating.capacityMw, capacityMw));
  return (
    <ListRow
      testID={`subset:${subset}`}
      title={label}
      subtitle={[formatCount(plantCount, 'plant'), note].filter(Boolean).join(' · ')}
      value={formatPart(capacityMw)}
      valueColor={colors.primary}
      onPress={() => goTo.screen('Holdings', { name: portfolio.name, subset })}
    >
      {showsFuelMix && <FuelMixBar mwByFuel={mwByFuel} height={6} />}
    </ListRow>
  );
}

interface SubsetSectionProps {
  title: string;
  portfolio: Portfolio;
  subsets: SubsetId[];
}

/** Shows those of `subsets` that have plants, or nothing if none has. */
export function SubsetSection({
  title,
  portfolio,
  subsets,
}: SubsetSectionProps): ReactElement | null {
  const heldSubsets = subsets.filter((subset) => portfolio.totals[subset].plantCount > 0);
  if (heldSubsets.length === 0) return null;
  return (
    <Section title={title}>
      <RowsCard>
        {heldSubsets.map((subset) => (
          <SubsetRow key={subset} portfolio={portfolio} subset={subset} showsFuelMix />
        ))}
      </RowsCard>
    </Section>
  );
}

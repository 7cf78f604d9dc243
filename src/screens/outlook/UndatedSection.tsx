import { memo, type ReactElement } from 'react';
import { formatAssumedStart } from '../../../domain/citation/serviceYearsMethod';
import { FUELS } from '../../../domain/model/fuels';
import { getOutlook } from '../../../domain/outlook/outlook';
import { getUndatedPlants } from '../../../domain/outlook/undatedPlants';
import { sumAmounts } from '../../../domain/query/plantAmounts';
import { FIRST_OIL_AND_GAS_CLOSURE_YEAR } from '../../../domain/query/undated';
import { PlantsFact } from '../shared/plant/PlantsFact';
import { RowsCard } from '../shared/ui/Card';
import { Muted } from '../shared/ui/Muted';
import { Section } from '../shared/ui/Section';
import type { OutlookScope } from './useOutlookScope';

const OIL_AND_GAS = [FUELS.indexOf('oil'), FUELS.indexOf('gas')];

/** How much of the fleet has no date, and what the charts do with it. */
export const UndatedSection = memo(function UndatedSection({
  scope: { name, fleet },
}: {
  scope: OutlookScope;
}): ReactElement {
  const { built, unbuilt } = getUndatedPlants(fleet);
  const { capacityMw } = getOutlook(fleet);
  const hasOilOrGas = OIL_AND_GAS.some((fuel) => capacityMw[fuel].some((mw) => mw > 0));
  return (
    <Section title="Undated units">
      <RowsCard>
        <PlantsFact
          label="Built, with no date"
          basis="Missing from past years"
          subject={name}
          total={sumAmounts(built)}
          getPlants={() => built}
        />
        <PlantsFact
          label="Unbuilt, with no date"
          basis={`Assumed to open in ${formatAssumedStart(fleet)}`}
          subject={name}
          total={sumAmounts(unbuilt)}
          getPlants={() => unbuilt}
        />
      </RowsCard>
      {hasOilOrGas && (
        <Muted>
          Past years also omit oil and gas closed before {FIRST_OIL_AND_GAS_CLOSURE_YEAR}.
        </Muted>
      )}
    </Section>
  );
});

import { useMemo, useState, type ReactElement } from 'react';
import { formatCount, formatMw, formatPower } from '../../../domain/format/format';
import { getShortName } from '../../../domain/format/shortName';
import { CHANGE_KINDS, listChangedPlants, type ChangeKind } from '../../../domain/outlook/changes';
import { sortByAmount, sumAmounts, type PlantAmount } from '../../../domain/query/plantAmounts';
import { getPeriod } from '../../../domain/timeline/period';
import { describeEstimate, PlantAmountsSheet } from '../shared/plant/PlantAmountsSheet';
import { PlantRow } from '../shared/plant/PlantRow';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';
import type { OutlookScope } from './useOutlookScope';
import { formatSubject } from './viewProps';

const PREVIEW_ROW_COUNT = 3;

const VERBS: Record<ChangeKind, { past: string; future: string }> = {
  added: { past: 'Opened', future: 'Opens' },
  closed: { past: 'Closed', future: 'Closes' },
};

interface YearChangesProps {
  scope: OutlookScope;
  year: number;
}

/** What opens and closes in the year that is selected on the chart. */
export function YearChanges({ scope, year }: YearChangesProps): ReactElement {
  const plants = useMemo(() => listChangedPlants(scope.fleet, year), [scope, year]);
  const tense = getPeriod(scope.fleet.dataset, year) === 'outlook' ? 'future' : 'past';
  return (
    <Section title={`In ${year}`} caption="Tap the chart for another year">
      {CHANGE_KINDS.map((kind) => (
        <ChangeCard
          key={kind}
          title={`${VERBS[kind][tense]} in ${year}`}
          scope={scope}
          plants={plants[kind]}
        />
      ))}
    </Section>
  );
}

interface ChangeCardProps {
  title: string;
  scope: OutlookScope;
  plants: readonly PlantAmount[];
}

function ChangeCard({ title, scope, plants }: ChangeCardProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const largestPlants = useMemo(() => sortByAmount(plants).slice(0, PREVIEW_ROW_COUNT), [plants]);
  const openSheet = plants.length > 0 ? () => setIsOpen(true) : undefined;
  return (
    <>
      <RowsCard>
        <Fact label={title} value={formatPower(sumAmounts(plants))} onPress={openSheet} />
        {largestPlants.map((entry) => {
          const plant = scope.fleet.dataset.plantAt(entry.row);
          return (
            <PlantRow
              key={entry.row}
              plant={plant}
              title={getShortName(plant)}
              value={formatMw(entry.amount)}
              valueCaption={describeEstimate(entry)}
            />
          );
        })}
        {plants.length > PREVIEW_ROW_COUNT && (
          <Button onPress={openSheet}>All {formatCount(plants.length, 'plant')}</Button>
        )}
      </RowsCard>
      {isOpen && (
        <PlantAmountsSheet
          title={title}
          subject={formatSubject(scope)}
          getPlants={() => plants}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

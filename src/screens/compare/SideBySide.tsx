import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareSetProblem } from '../../../domain/saved/compare';
import {
  MAX_COMPARED,
  MIN_COMPARED,
  type Comparison,
  type PlantRef,
} from '../../../domain/saved/items';
import { locate, withoutPlant } from '../../../domain/saved/plantRefs';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useToast } from '../shared/navigation/Toast';
import { AddPlantsSheet } from '../shared/saved/AddPlantsSheet';
import { ItemHeading } from '../shared/saved/ItemPage';
import { MissingPlantRow, RemovablePlantRow, RemoveButton } from '../shared/saved/RemovableRows';
import { usePlantRemoval, type EditablePlants } from '../shared/saved/usePlantRemoval';
import { RowsCard } from '../shared/ui/Card';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';
import { CompareActions } from './CompareActions';
import { CompareTable } from './CompareTable';
import { ReplacePlantSheet } from './ReplacePlantSheet';

interface SideBySideProps extends EditablePlants {
  /** The saved item that holds `plants`, if any. */
  saved?: Comparison;
}

export function SideBySide({ saved, ...editable }: SideBySideProps): ReactElement {
  const { plants } = editable;
  const dataset = useDataset();
  const toast = useToast();
  const removePlant = usePlantRemoval(editable);
  const [isAdding, setIsAdding] = useState(false);
  const [replacedPlant, setReplacedPlant] = useState<PlantRef | null>(null);
  const located = useMemo(() => locate(dataset, plants), [dataset, plants]);
  const shown = located.rows.map(dataset.plantAt);
  const hasTable = shown.length >= MIN_COMPARED;

  function startAdding(): void {
    const problem = compareSetProblem(plants);
    if (problem === null) setIsAdding(true);
    else toast(problem);
  }

  /** A saved comparison keeps at least `MIN_COMPARED` plants, so its last ones are replaced. */
  function removeOrReplacePlant(plant: PlantRef): void {
    const remainingCount = withoutPlant(dataset, plants, plant).length;
    if (saved && remainingCount < MIN_COMPARED) setReplacedPlant(plant);
    else void removePlant(plant);
  }

  const header = (saved || hasTable || located.missing.length > 0) && (
    <View style={styles.header}>
      {saved && <ItemHeading item={saved} />}
      {hasTable && (
        <CompareActions
          plants={plants}
          located={located}
          savedName={saved?.name}
          onAdd={startAdding}
        />
      )}
      {located.missing.length > 0 && (
        <RowsCard>
          {located.missing.map((plant) => (
            <MissingPlantRow
              key={plant.id}
              plant={plant}
              trailing={<RemoveButton plant={plant} onRemove={removeOrReplacePlant} />}
            />
          ))}
        </RowsCard>
      )}
    </View>
  );

  return (
    <>
      {hasTable ? (
        <CompareTable header={header} plants={shown} onRemove={removeOrReplacePlant} />
      ) : (
        <Screen>
          {header}
          {shown.map((plant) => (
            <RowsCard key={plant.id}>
              <RemovablePlantRow plant={plant} onRemove={removeOrReplacePlant} />
            </RowsCard>
          ))}
          <EmptyState
            icon="scale-balance"
            title={shown.length === 0 ? 'Add two plants to compare' : 'Add one more plant'}
            text={`See up to ${MAX_COMPARED} plants side by side: capacity, age and CO₂.`}
            action={{ label: 'Add plants', onPress: startAdding }}
          />
        </Screen>
      )}
      {isAdding && (
        <AddPlantsSheet
          {...editable}
          tally={`${plants.length} of ${MAX_COMPARED} plants`}
          onClose={() => setIsAdding(false)}
        />
      )}
      {replacedPlant && (
        <ReplacePlantSheet
          {...editable}
          replaced={replacedPlant}
          onClose={() => setReplacedPlant(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_PROFILES } from '../../../domain/model/status';
import type { Calculation } from '../../../domain/saved/items';
import { usePlant } from '../../services/dataset/useDataset';
import { useSavedItem } from '../../services/saved/useSaved';
import { space } from '../../theme';
import type { ScreenProps } from '../shared/navigation/routes';
import { PlantPicker } from '../shared/plant/PlantPicker';
import { PlantRow } from '../shared/plant/PlantRow';
import { ItemGone, ItemHeading } from '../shared/saved/ItemPage';
import { MissingPlantRow } from '../shared/saved/RemovableRows';
import { useDeleteItem } from '../shared/saved/useUndoable';
import { IconButton } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';
import { Equivalents, Results } from './Results';
import { Worksheet } from './Worksheet';

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactElement {
  const { plantId = '', calculationId } = route.params ?? {};
  const calculation = useSavedItem('calculation', calculationId);

  if (calculation) return <SavedCalculation calculation={calculation} />;
  if (calculationId !== undefined) return <ItemGone kind="calculation" />;
  return <NewCalculation firstPlantId={plantId} />;
}

function NewCalculation({ firstPlantId }: { firstPlantId: string }): ReactElement {
  const [plantId, setPlantId] = useState(firstPlantId);
  const [isPicking, setIsPicking] = useState(false);
  const plant = usePlant(plantId);
  const startPicking = (): void => setIsPicking(true);

  function pick(id: string): void {
    setPlantId(id);
    setIsPicking(false);
  }

  return (
    <Screen>
      {plant ? (
        <>
          <RowsCard>
            <PlantRow
              plant={plant}
              value={undefined}
              trailing={
                <IconButton
                  icon="swap-horizontal"
                  label="Change plant"
                  style={styles.change}
                  onPress={startPicking}
                />
              }
            />
          </RowsCard>
          <Worksheet key={plantId} plant={plant} />
        </>
      ) : (
        <EmptyState
          icon="calculator-variant-outline"
          title="Estimate a plant’s CO₂"
          text="See what any plant emits in a year and over its life, and try your own factors."
          action={{ label: 'Choose a plant', onPress: startPicking }}
        />
      )}
      {isPicking && (
        <PlantPicker
          title="Choose a plant"
          rowFor={({ id }) => ({ onPress: () => pick(id) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

function SavedCalculation({ calculation }: { calculation: Calculation }): ReactElement {
  const navigation = useNavigation();
  const deleteItem = useDeleteItem();
  const plant = usePlant(calculation.plant.id);
  return (
    <Screen>
      <ItemHeading item={calculation} />
      {plant ? (
        <>
          <RowsCard>
            <PlantRow plant={plant} />
          </RowsCard>
          <Worksheet plant={plant} saved={calculation} />
        </>
      ) : (
        <>
          <RowsCard>
            <MissingPlantRow
              plant={calculation.plant}
              onRemove={() => deleteItem(calculation, navigation.goBack)}
            />
          </RowsCard>
          <Results
            estimate={calculation}
            isOperating={STATUS_PROFILES[calculation.status].isOperating}
          />
          <Equivalents estimate={calculation} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ change: { marginHorizontal: space.xs } });

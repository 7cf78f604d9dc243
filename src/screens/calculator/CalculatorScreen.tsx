import { useState, type ReactElement } from 'react';
import { usePlant } from '../../services/dataset/useDataset';
import { useSavedItem } from '../../services/saved/useSaved';
import type { ScreenProps } from '../shared/navigation/routes';
import { ItemGone } from '../shared/saved/ItemPage';
import { FormScreen } from '../shared/ui/Screen';
import { PlantSelector } from './PlantSelector';
import { SaveButton } from './SaveButton';
import { SavedCalculation } from './SavedCalculation';
import { Worksheet, type FactorOverrides } from './Worksheet';

export function CalculatorScreen({ route, navigation }: ScreenProps<'Calculator'>): ReactElement {
  const { plantId = '', calculationId } = route.params ?? {};
  const calculation = useSavedItem('calculation', calculationId);

  if (calculation) {
    return (
      <SavedCalculation
        key={calculation.id}
        calculation={calculation}
        onCopied={({ id }) => navigation.setParams({ calculationId: id })}
      />
    );
  }
  if (calculationId !== undefined) return <ItemGone kind="calculation" />;
  return (
    <NewCalculation
      plantId={plantId}
      onSelectPlant={(id) => navigation.setParams({ plantId: id })}
    />
  );
}

interface NewCalculationProps {
  plantId: string;
  onSelectPlant(plantId: string): void;
}

/** Typed factors stay when the plant changes. The others follow the plant. */
function NewCalculation({ plantId, onSelectPlant }: NewCalculationProps): ReactElement {
  const plant = usePlant(plantId);
  const [overrides, setOverrides] = useState<FactorOverrides>({});
  return (
    <FormScreen>
      <PlantSelector plant={plant} onSelect={onSelectPlant} />
      {plant && (
        <Worksheet
          plant={plant}
          overrides={overrides}
          onChangeOverrides={setOverrides}
          renderActions={(content) => (
            <SaveButton mode="contained" label="Save" content={content} />
          )}
        />
      )}
    </FormScreen>
  );
}

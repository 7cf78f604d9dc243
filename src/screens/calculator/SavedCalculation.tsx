import { useState, type ReactElement } from 'react';
import type { Calculation, Content, SavedItem } from '../../../domain/saved/items';
import { messageOf } from '../../../domain/util/errors';
import { usePlant } from '../../services/dataset/useDataset';
import { useSavedActions } from '../../services/saved/useSaved';
import { useToast } from '../shared/navigation/Toast';
import { ItemHeading } from '../shared/saved/ItemPage';
import { UnsavedChangesGuard } from '../shared/saved/UnsavedChangesGuard';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { FormScreen } from '../shared/ui/Screen';
import { PlantSelector } from './PlantSelector';
import { Equivalents, Results } from './Results';
import { SaveButton } from './SaveButton';
import { Worksheet, type FactorOverrides } from './Worksheet';

interface SavedCalculationProps {
  calculation: Calculation;
  onCopied(copy: SavedItem): void;
}

interface Draft {
  plantId: string;
  overrides: FactorOverrides;
}

/** Shows the figures as they were saved, until the user changes a factor or the plant. */
export function SavedCalculation({ calculation, onCopied }: SavedCalculationProps): ReactElement {
  const { updateCalculation } = useSavedActions();
  const toast = useToast();
  const [draft, setDraft] = useState<Draft | null>(null);
  const inputs = draft ?? {
    plantId: calculation.plant.id,
    overrides: {
      capacityFactor: String(calculation.capacityFactor),
      emissionFactor: String(calculation.emissionFactor),
    },
  };
  const plant = usePlant(inputs.plantId);

  async function saveChanges(content: Content<Calculation>): Promise<void> {
    try {
      await updateCalculation(calculation.id, content);
      setDraft(null);
      toast('Changes saved');
    } catch (error) {
      toast(messageOf(error));
    }
  }

  return (
    <FormScreen>
      <ItemHeading item={calculation} />
      <PlantSelector
        plant={plant}
        savedPlant={calculation.plant}
        onSelect={(plantId) => setDraft({ ...inputs, plantId })}
      />
      {plant ? (
        <Worksheet
          plant={plant}
          overrides={inputs.overrides}
          onChangeOverrides={(overrides) => setDraft({ ...inputs, overrides })}
          savedEstimate={draft ? undefined : calculation}
          renderActions={(content) => (
            <>
              <Button
                mode="contained"
                disabled={!content}
                onPress={() => content && saveChanges(content)}
              >
                Save changes
              </Button>
              <SaveButton
                mode="outlined"
                label="Save as new"
                content={content}
                onSaved={onCopied}
              />
            </>
          )}
        />
      ) : (
        <>
          <Results estimate={calculation} status={calculation.status} />
          <RowsCard>
            <Fact label="Capacity factor" value={String(calculation.capacityFactor)} />
            <Fact label="Emission factor" value={`${calculation.emissionFactor} t/MWh`} />
          </RowsCard>
          <Equivalents estimate={calculation} />
        </>
      )}
      {draft && <UnsavedChangesGuard text={`“${calculation.name}” will keep its saved figures.`} />}
    </FormScreen>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import {
  calculate,
  isSameEstimate,
  likelyRangeNote,
  unitHint,
  type FactorName,
} from '../../../domain/saved/calculator';
import type { Calculation } from '../../../domain/saved/items';
import { refOf } from '../../../domain/saved/plantRefs';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { SaveSheet } from '../shared/saved/SaveSheet';
import { Button } from '../shared/ui/Button';
import { Note } from '../shared/ui/Note';
import { FactorField } from './FactorField';
import { Equivalents, Results } from './Results';

const FACTOR_NAMES: FactorName[] = ['capacityFactor', 'emissionFactor'];

interface WorksheetProps {
  plant: Plant;
  /** Its figures are shown as they were saved, until the user asks for new ones. */
  saved?: Calculation;
}

export function Worksheet({ plant, saved }: WorksheetProps): ReactElement {
  const datasetVersion = useDataset().version;
  const [edits, setEdits] = useState<Partial<Record<FactorName, string>> | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const { capacityFactor, emissionFactor } = saved ?? plant.factors;
  const typed = {
    capacityFactor: String(capacityFactor),
    emissionFactor: String(emissionFactor),
    ...edits,
  };
  const { estimate: fresh, errors } = calculate(plant, typed, useCurrentYear());
  const kept = edits === null ? saved : undefined;
  const estimate = kept ?? fresh;
  const hint = estimate && unitHint(estimate);

  return (
    <>
      <View style={styles.sheet}>
        <Results
          estimate={estimate}
          isOperating={STATUS_PROFILES[(kept ?? plant).status].isOperating}
          trust={estimate && likelyRangeNote(plant, estimate)}
        />
        {kept && fresh && !isSameEstimate(fresh, kept) && (
          <>
            <Note tone="caution">
              These are the figures that you saved. The plant’s data or age has changed since.
            </Note>
            <Button mode="outlined" icon="refresh" onPress={() => setEdits({})}>
              Recalculate
            </Button>
          </>
        )}
        {FACTOR_NAMES.map((name) => (
          <FactorField
            key={name}
            name={name}
            factors={plant.factors}
            text={typed[name]}
            error={errors[name]}
            onChange={(text) => setEdits({ ...edits, [name]: text })}
          />
        ))}
        {hint !== null && <Note tone="caution">{hint}</Note>}
        {!kept && (
          <Button mode="contained" disabled={!fresh} onPress={() => setIsSaving(true)}>
            {saved ? 'Save as new' : 'Save'}
          </Button>
        )}
      </View>
      <Equivalents estimate={estimate} />
      {isSaving && fresh && (
        <SaveSheet
          content={{ kind: 'calculation', plant: refOf(plant), datasetVersion, ...fresh }}
          suggestedName={plant.name}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sheet: { gap: space.lg, marginTop: -space.md } });

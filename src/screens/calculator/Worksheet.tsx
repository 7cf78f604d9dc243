import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plant } from '../../../domain/model/plant';
import {
  calculate,
  describeEstimate,
  formatLikelyRange,
  isSameEstimate,
  unitHint,
  type Estimate,
  type FactorName,
} from '../../../domain/saved/calculator';
import type { Calculation, Content } from '../../../domain/saved/items';
import { refOf } from '../../../domain/saved/plantRefs';
import { STATUS_WORDING } from '../../../domain/saved/statusWording';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { BasisLabel } from '../shared/share/CitedFigures';
import { Button } from '../shared/ui/Button';
import { Muted } from '../shared/ui/Muted';
import { Note } from '../shared/ui/Note';
import { FactorField } from './FactorField';
import { Equivalents, formatTonnes, Results } from './Results';

const FACTOR_NAMES: FactorName[] = ['capacityFactor', 'emissionFactor'];

/** The text of each factor that does not follow the plant. */
export type FactorOverrides = Partial<Record<FactorName, string>>;

interface WorksheetProps {
  plant: Plant;
  overrides: FactorOverrides;
  onChangeOverrides(overrides: FactorOverrides): void;
  /** Shown in place of the current results, and without the actions. */
  savedEstimate?: Estimate;
  /** `content` is null while a factor is not valid. */
  renderActions(content: Content<Calculation> | null): ReactNode;
}

export function Worksheet(props: WorksheetProps): ReactElement {
  const { plant, overrides, onChangeOverrides, savedEstimate, renderActions } = props;
  const datasetVersion = useDataset().version;
  const texts = {
    capacityFactor: overrides.capacityFactor ?? String(plant.factors.capacityFactor),
    emissionFactor: overrides.emissionFactor ?? String(plant.factors.emissionFactor),
  };
  const { estimate: current, errors } = calculate(plant, texts, useCurrentYear());
  const estimate = savedEstimate ?? current;
  const isOutdated = savedEstimate && current && !isSameEstimate(current, savedEstimate);
  const hint = estimate && unitHint(estimate);
  const content: Content<Calculation> | null = current && {
    kind: 'calculation',
    plant: refOf(plant),
    datasetVersion,
    ...current,
  };

  return (
    <>
      <View style={styles.sheet}>
        <Results
          estimate={estimate}
          status={(savedEstimate ?? plant).status}
          basis={current && !isOutdated ? <EstimateBasis plant={plant} estimate={current} /> : null}
        />
        {isOutdated && (
          <>
            <Note tone="caution">
              These are the figures that you saved. The plant’s data or age has changed since.
            </Note>
            <Button mode="outlined" icon="refresh" onPress={() => onChangeOverrides(overrides)}>
              Recalculate
            </Button>
          </>
        )}
        {FACTOR_NAMES.map((name) => (
          <FactorField
            key={name}
            name={name}
            factors={plant.factors}
            text={texts[name]}
            error={errors[name]}
            onChange={(text) => onChangeOverrides({ ...overrides, [name]: text })}
            onReset={() => onChangeOverrides({ ...overrides, [name]: undefined })}
          />
        ))}
        {hint !== null && <Note tone="caution">{hint}</Note>}
        {!savedEstimate && renderActions(content)}
      </View>
      <Equivalents estimate={estimate} />
    </>
  );
}

function EstimateBasis({ plant, estimate }: { plant: Plant; estimate: Estimate }): ReactElement {
  const likelyRange = formatLikelyRange(plant, estimate);
  return (
    <>
      <BasisLabel
        subject={plant.name}
        label={`Annual CO₂${STATUS_WORDING[plant.status].annualSuffix}`}
        value={formatTonnes(estimate.annualT)}
        basis={describeEstimate(useDataset(), plant, estimate)}
      />
      {likelyRange !== null && <Muted>{likelyRange}</Muted>}
    </>
  );
}

const styles = StyleSheet.create({ sheet: { gap: space.lg, marginTop: -space.md } });

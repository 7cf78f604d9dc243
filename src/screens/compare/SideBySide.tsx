import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lifetimeCo2T, yearsInService } from '../../../domain/emissions/emissions';
import { plantTable } from '../../../domain/export/plantTable';
import { rounded, type ExportColumns } from '../../../domain/export/table';
import type { Plant } from '../../../domain/model/plant';
import { compareSetProblem, titleOf } from '../../../domain/saved/compare';
import { MAX_COMPARED, MIN_COMPARED, type PlantRef } from '../../../domain/saved/items';
import { locate, withoutPlant, withPlants } from '../../../domain/saved/plantRefs';
import { useCurrentYear } from '../../services/clock';
import type { CompareSet } from '../../services/compareSet';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useToast } from '../shared/navigation/Toast';
import { AddPlantsSheet } from '../shared/saved/AddPlantsSheet';
import { MissingPlantRow, RemovablePlantRow } from '../shared/saved/RemovableRows';
import { SaveSheet } from '../shared/saved/SaveSheet';
import { ShareSheet } from '../shared/share/ShareSheet';
import { useCsvExport } from '../shared/share/useCsvExport';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';
import { RowsCard } from '../shared/ui/Card';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';
import { CompareTable } from './CompareTable';
import { ComparisonCard } from './ComparisonCard';

interface SideBySideProps extends CompareSet {
  /** The name under which exactly these plants are saved, if they are. */
  name?: string;
  /** Goes above the table. */
  children?: ReactNode;
}

export function SideBySide({ plants, setPlants, name, children }: SideBySideProps): ReactElement {
  const dataset = useDataset();
  const year = useCurrentYear();
  const toast = useToast();
  const { exportCsv } = useCsvExport();
  const [sheet, setSheet] = useState<'add' | 'save' | 'share' | null>(null);
  const { rows, missing } = useMemo(() => locate(dataset, plants), [dataset, plants]);
  const shown = rows.map(dataset.plantAt);
  const title = name ?? titleOf(shown);
  const isEnough = shown.length >= MIN_COMPARED;
  const problem = compareSetProblem(plants);

  const close = (): void => setSheet(null);
  const startAdding = (): void => (problem === null ? setSheet('add') : toast(problem));
  const remove = (plant: PlantRef): void => setPlants(withoutPlant(dataset, plants, plant));

  function add(plant: PlantRef): void {
    if (problem !== null) throw new Error(problem);
    setPlants(withPlants(dataset, plants, [plant]));
  }

  function exportTable(): void {
    const after: ExportColumns<Plant> = {
      ageYears: (plant) => yearsInService(plant, year),
      lifetimeCo2T: (plant) => rounded(lifetimeCo2T(plant, year)),
    };
    void exportCsv(title, plantTable(dataset, rows, { after }));
  }

  return (
    <View style={styles.page}>
      {isEnough && (
        <ActionTiles>
          <ActionTile icon="plus" label="Add" spokenLabel="Add plants" onPress={startAdding} />
          {name === undefined && (
            <ActionTile
              icon="bookmark-plus-outline"
              label="Save"
              onPress={() => setSheet('save')}
            />
          )}
          <ActionTile
            icon="share-variant-outline"
            label="Share"
            onPress={() => setSheet('share')}
          />
          <ActionTile
            icon="tray-arrow-down"
            label="CSV"
            spokenLabel="Export CSV"
            onPress={exportTable}
          />
        </ActionTiles>
      )}
      {children}
      {missing.length > 0 && (
        <RowsCard>
          {missing.map((plant) => (
            <MissingPlantRow key={plant.id} plant={plant} onRemove={remove} />
          ))}
        </RowsCard>
      )}
      {isEnough ? (
        <>
          <CompareTable plants={shown} onRemove={remove} />
          <Muted>
            Likely ranges come from errors measured on US plants. Lifetime CO₂ is to date, at
            today’s size, while “by unit” counts each unit’s own years. Age and lifetime stop when a
            plant retires.
          </Muted>
        </>
      ) : (
        <>
          {shown.map((plant) => (
            <RowsCard key={plant.id}>
              <RemovablePlantRow plant={plant} onRemove={remove} />
            </RowsCard>
          ))}
          <EmptyState
            icon="scale-balance"
            title={shown.length === 0 ? 'Add two plants to compare' : 'Add one more plant'}
            text={`See up to ${MAX_COMPARED} plants side by side: capacity, age and CO₂.`}
            action={{ label: 'Add plants', onPress: startAdding }}
          />
        </>
      )}

      {sheet === 'add' && (
        <AddPlantsSheet
          chosen={plants}
          tally={`${plants.length} of ${MAX_COMPARED} plants`}
          onAdd={add}
          onRemove={remove}
          onClose={close}
        />
      )}
      {sheet === 'save' && (
        <SaveSheet content={{ kind: 'comparison', plants }} suggestedName={title} onClose={close} />
      )}
      {sheet === 'share' && (
        <ShareSheet subject={title} onClose={close}>
          <ComparisonCard title={name} plants={shown} />
        </ShareSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: space.md } });

import { useState, type ReactElement } from 'react';
import { createHistoryTable } from '../../../domain/rankings/areaTables';
import { resolveComparedAreas, serializeAreaIds } from '../../../domain/rankings/comparison';
import { MEASURES, type MeasureId } from '../../../domain/rankings/measures';
import { useDataset } from '../../services/dataset/useDataset';
import { MeasureChart } from '../shared/area/MeasureChart';
import type { ScreenProps } from '../shared/navigation/routes';
import { HeaderExport } from '../shared/share/HeaderExport';
import { Button } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';
import { Segments } from '../shared/ui/Segments';
import { ComparedAreaPicker } from './ComparedAreaPicker';
import { LatestFigures } from './LatestFigures';

const MEASURE_OPTIONS = (Object.keys(MEASURES) as MeasureId[]).map((value) => ({
  value,
  label: MEASURES[value].shortTitle,
}));

const CHOOSE_LABEL = 'Choose countries';

export function CompareAreasScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'CompareAreas'>): ReactElement {
  const { areaIds, measure: measureId = 'intensity' } = params;
  const dataset = useDataset();
  const [isChoosing, setIsChoosing] = useState(false);
  const areas = resolveComparedAreas(dataset, areaIds);

  return (
    <Screen>
      {areas.length < 2 ? (
        <EmptyState
          icon="chart-multiple"
          title="Compare countries"
          text="Choose two to four countries or groups to see their lines on one chart."
          action={{ label: CHOOSE_LABEL, onPress: () => setIsChoosing(true) }}
        />
      ) : (
        <>
          <HeaderExport
            title={areas.map(({ name }) => name).join(' vs ')}
            table={() => createHistoryTable(dataset, areas)}
          />
          <Segments
            label="Figure"
            options={MEASURE_OPTIONS}
            value={measureId}
            onChange={(measure) => navigation.setParams({ measure })}
          />
          <MeasureChart areas={areas} measureId={measureId} />
          <Button mode="outlined" icon="earth-plus" onPress={() => setIsChoosing(true)}>
            {CHOOSE_LABEL}
          </Button>
          <LatestFigures areas={areas} measureId={measureId} />
        </>
      )}
      {isChoosing && (
        <ComparedAreaPicker
          areaIds={areas.map(({ id }) => id)}
          onChange={(ids) => navigation.setParams({ areaIds: serializeAreaIds(ids) })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NamedArea } from '../../../domain/query/area';
import { MEASURE_BASES } from '../../../domain/rankings/areaBasis';
import { getAreaFigures } from '../../../domain/rankings/areas';
import { formatMeasure, MEASURES, type MeasureId } from '../../../domain/rankings/measures';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { BasisLabel } from '../shared/share/CitedFigures';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';
import { Section } from '../shared/ui/Section';

interface LatestFiguresProps {
  areas: readonly NamedArea[];
  measureId: MeasureId;
}

/** Each area's latest value, with its page and its citation. */
export function LatestFigures({ areas, measureId }: LatestFiguresProps): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const measure = MEASURES[measureId];

  function renderRow(area: NamedArea): ReactElement {
    const value = formatMeasure(measure, getAreaFigures(dataset, area).generation);
    const basis = MEASURE_BASES[measureId](dataset, area);
    return (
      <ListRow
        key={area.id}
        testID="compared-area"
        title={area.name}
        subtitle={value}
        onPress={() => goTo.area(area.id)}
        trailing={
          <View style={styles.basis}>
            <BasisLabel subject={area.name} label={measure.title} value={value} basis={basis} />
          </View>
        }
      />
    );
  }

  return (
    <Section title="Latest figures">
      <RowsCard>{areas.map(renderRow)}</RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({ basis: { paddingHorizontal: space.lg } });

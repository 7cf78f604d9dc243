import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { plantTable } from '../../../../domain/export/plantTable';
import { rounded, type Table } from '../../../../domain/export/table';
import { formatCo2, formatCount, formatMw } from '../../../../domain/format/format';
import { sortByAmount, sumAmounts, type PlantAmount } from '../../../../domain/query/plantAmounts';
import { describeAnnouncement } from '../../../../domain/rankings/retirementRows';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { ExportButton } from '../share/ExportButton';
import { Badge } from '../ui/Badge';
import { Muted } from '../ui/Muted';
import { ListScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PlantRow } from './PlantRow';

/** Each key is also the heading of the exported column. */
const AMOUNT_FORMATS = { countedMw: formatMw, committedCo2T: formatCo2 };

type AmountKind = keyof typeof AMOUNT_FORMATS;

export interface PlantAmountsSheetProps {
  title: string;
  /** The area, company or list that the total describes. */
  subject: string;
  amountKind?: AmountKind;
  /** Adds each plant's announced closing years, which an estimate must not hide. */
  showsAnnouncements?: boolean;
  /** Called once, when the sheet opens. */
  getPlants(): readonly PlantAmount[];
  onClose(): void;
}

/** The plants behind a total that no map filter selects, each with its part of that total. */
export function PlantAmountsSheet(props: PlantAmountsSheetProps): ReactElement {
  const {
    title,
    subject,
    amountKind = 'countedMw',
    showsAnnouncements,
    getPlants,
    onClose,
  } = props;
  // Rows are valid in one dataset only, so an update must not replace it under the open list.
  const [dataset] = useState(useDataset());
  const [plants] = useState(() => sortByAmount(getPlants()));
  const currentYear = useCurrentYear();
  const formatAmount = AMOUNT_FORMATS[amountKind];

  function createTable(): Table {
    const rows = plants.map(({ row }) => row);
    return plantTable(dataset, rows, {
      before: { [amountKind]: (_, index) => rounded(plants[index].amount, 2) },
    });
  }

  function renderPlant({ item }: { item: PlantAmount }): ReactElement {
    const plant = dataset.plantAt(item.row);
    const announcement = showsAnnouncements ? describeAnnouncement(plant, currentYear) : null;
    return (
      <PlantRow
        plant={plant}
        value={formatAmount(item.amount)}
        valueCaption={describeEstimate(item)}
      >
        {announcement !== null && <Badge tone="accent" label={announcement} />}
      </PlantRow>
    );
  }

  return (
    <Sheet
      tall
      title={title}
      action={<ExportButton title={`${subject} ${title}`} table={createTable} />}
      onClose={onClose}
    >
      <View style={styles.total}>
        <Text variant="titleSmall" testID="plants-total">
          {formatCount(plants.length, 'plant')} · {formatAmount(sumAmounts(plants))}
        </Text>
        <Muted>{subject}</Muted>
      </View>
      <ListScreen data={plants} renderItem={renderPlant} />
    </Sheet>
  );
}

export function describeEstimate({ amount, estimatedAmount }: PlantAmount): string | undefined {
  if (estimatedAmount === 0) return undefined;
  return estimatedAmount < amount ? 'partly est.' : 'est. year';
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

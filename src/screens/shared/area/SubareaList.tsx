import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CitedSource } from '../../../../domain/citation/basis';
import type { Table } from '../../../../domain/export/table';
import type { AreaId } from '../../../../domain/query/area';
import { Sheet } from '../navigation/Sheet';
import { useGoTo } from '../navigation/useGoTo';
import { ExportButton } from '../share/ExportButton';
import { ShareRankingButton, type RankingRow } from '../share/ShareRankingButton';
import { ProportionBar } from '../ui/Bars';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/Screen';
import { Section } from '../ui/Section';

const PREVIEW_ROW_COUNT = 5;

interface SubareaRow extends RankingRow {
  /** Null for a row that has no page. */
  areaId: AreaId | null;
}

interface SubareaListProps {
  /** A plural noun, such as "Regions". */
  title: string;
  caption: string;
  /** The area that the rows add up to. */
  subject: string;
  rows: readonly SubareaRow[];
  getSources(): readonly CitedSource[];
  getTable(): Table;
}

/** The first regions of a country or countries of a group, and a sheet with all of them. */
export function SubareaList(props: SubareaListProps): ReactElement | null {
  const { title, caption, subject, rows, getSources, getTable } = props;
  const goTo = useGoTo();
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0) return null;
  const largestAmount = Math.max(...rows.map(({ amount }) => amount));
  const exportTitle = `${subject}: ${title.toLowerCase()}`;

  const renderRow = ({ areaId, amount, ...row }: SubareaRow, key?: number): ReactElement => (
    <ListRow
      key={key}
      {...row}
      testID="subarea-row"
      onPress={areaId ? () => goTo.area(areaId) : undefined}
    >
      <ProportionBar fraction={amount / largestAmount} />
    </ListRow>
  );

  const actions = (
    <View style={styles.actions}>
      <ShareRankingButton
        title={exportTitle}
        getRanking={() => ({ caption, rows, sources: getSources() })}
      />
      <ExportButton title={exportTitle} table={getTable} />
    </View>
  );

  return (
    <Section title={title} caption={caption} action={actions}>
      <RowsCard>
        {rows.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
        {rows.length > PREVIEW_ROW_COUNT && (
          <Button onPress={() => setIsOpen(true)}>{`All ${title.toLowerCase()}`}</Button>
        )}
      </RowsCard>
      {isOpen && (
        <Sheet title={title} tall onClose={() => setIsOpen(false)}>
          <ListScreen data={rows} renderItem={({ item }) => renderRow(item)} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });

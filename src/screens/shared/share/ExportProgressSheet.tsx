import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../domain/format/format';
import { useExportState } from '../../../services/sharing/exportStore';
import { space, tabular } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { Button } from '../ui/Button';
import { DownloadProgress } from '../ui/DownloadProgress';
import { Muted } from '../ui/Muted';

/** A smaller export ends before a sheet has opened. */
const MIN_ROW_COUNT = 2500;

/** Shows the progress of a large export from any screen. Closing it cancels the export. */
export function ExportProgressSheet(): ReactElement | null {
  const rowCount = useExportState(({ progress }) => progress?.rowCount ?? 0);
  const cancelExport = useExportState((state) => state.cancelExport);
  if (rowCount < MIN_ROW_COUNT) return null;
  return (
    <Sheet title="Exporting CSV" onClose={cancelExport}>
      <View style={styles.content}>
        <Progress rowCount={rowCount} />
        <Button mode="outlined" onPress={cancelExport}>
          Cancel
        </Button>
      </View>
    </Sheet>
  );
}

function Progress({ rowCount }: { rowCount: number }): ReactElement {
  const writtenCount = useExportState(({ progress }) => progress?.writtenRowCount ?? 0);
  return (
    <View style={styles.progress}>
      <DownloadProgress label="Writing the file" fraction={writtenCount / rowCount} />
      <Muted style={tabular}>
        {formatNumber(writtenCount)} of {formatNumber(rowCount)} rows
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  progress: { gap: space.sm },
});

import type { ReactElement } from 'react';
import type { Table } from '../../../../domain/export/table';
import { BusyIconButton } from '../ui/BusyIconButton';
import { useCsvExport } from './useCsvExport';

interface ExportButtonProps {
  /** Names the file. */
  title: string;
  /** Called only on a press. */
  table(): Table;
  disabled?: boolean;
}

export function ExportButton({ title, table, disabled }: ExportButtonProps): ReactElement {
  const { isExporting, exportCsv } = useCsvExport();
  return (
    <BusyIconButton
      icon="tray-arrow-down"
      label="Export CSV"
      isBusy={isExporting}
      disabled={disabled}
      onPress={() => exportCsv(title, table())}
    />
  );
}

import type { Table } from '../../../../domain/export/table';
import { useServices } from '../../../services/Services';
import { useExportState } from '../../../services/sharing/exportStore';
import { useToast } from '../navigation/Toast';

export interface CsvExport {
  /** True during any screen's export, since only one runs at a time. */
  isExporting: boolean;
  /** Offers the table to the share sheet, in a file named after the title. It never rejects. */
  exportCsv(title: string, table: Table): Promise<void>;
}

export function useCsvExport(): CsvExport {
  const { logger } = useServices();
  const toast = useToast();
  const isExporting = useExportState((state) => state.isExporting);
  const startExport = useExportState((state) => state.startExport);

  async function exportCsv(title: string, table: Table): Promise<void> {
    try {
      await startExport(title, table);
    } catch (error) {
      logger.logError('Exporting a CSV file', error);
      toast('Could not export the file. Check that the device has free space, and try again.');
    }
  }

  return { isExporting, exportCsv };
}

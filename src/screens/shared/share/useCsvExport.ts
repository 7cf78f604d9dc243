import { useState } from 'react';
import { BYTE_ORDER_MARK, csvChunks } from '../../../../domain/export/csv';
import { fileNameFor } from '../../../../domain/export/fileName';
import type { Table } from '../../../../domain/export/table';
import { useServices } from '../../../services/Services';
import { useToast } from '../navigation/Toast';

export interface CsvExport {
  isExporting: boolean;
  /** Offers the table to the share sheet, in a file named after the title. It never rejects. */
  exportCsv(title: string, table: Table): Promise<void>;
}

export function useCsvExport(): CsvExport {
  const { sharing, logger } = useServices();
  const toast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportCsv(title: string, table: Table): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await sharing.shareCsv(await fileTextOf(table), fileNameFor(title, 'csv'));
    } catch (error) {
      logger.logError('Exporting a CSV file', error);
      toast('Could not export the file. Check that the device has free space, and try again.');
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, exportCsv };
}

/** Lets taps and drawing through between chunks, since every plant at once takes seconds. */
async function fileTextOf(table: Table): Promise<string> {
  const chunks: string[] = [];
  for (const chunk of csvChunks(table)) {
    if (chunks.push(chunk) > 1) await new Promise((resume) => setTimeout(resume));
  }
  return [BYTE_ORDER_MARK, ...chunks].join('');
}

import { createStore, useStore } from 'zustand';
import { BYTE_ORDER_MARK, csvChunks, ROWS_PER_CHUNK } from '../../../domain/export/csv';
import { fileNameFor } from '../../../domain/export/fileName';
import type { Table } from '../../../domain/export/table';
import { perApp } from '../Services';
import type { CsvFile } from './Sharing';

/** Few enough that a phone can write them between two taps. */
const ROWS_PER_TASK = 12 * ROWS_PER_CHUNK;

export interface ExportState {
  /** True from the start of an export until its share sheet has closed. */
  isExporting: boolean;
  /** Set only while rows are being written. */
  progress: { writtenRowCount: number; rowCount: number } | null;
  /** Writes `table` to a file and shares it. Does nothing while another export runs. */
  startExport(title: string, table: Table): Promise<void>;
  cancelExport(): void;
}

const useExportStore = perApp(({ sharing }) =>
  createStore<ExportState>((set, get) => {
    /** Yields to the event loop between tasks. Returns false if the export was cancelled. */
    async function writeTable(file: CsvFile, table: Table): Promise<boolean> {
      const { rowCount } = table;
      let writtenRowCount = 0;
      file.append(BYTE_ORDER_MARK);
      for (const chunk of csvChunks(table)) {
        file.append(chunk);
        writtenRowCount += ROWS_PER_CHUNK;
        if (writtenRowCount % ROWS_PER_TASK !== 0 || writtenRowCount >= rowCount) continue;
        set({ progress: { writtenRowCount, rowCount } });
        await new Promise((resolve) => setTimeout(resolve));
        if (get().progress === null) return false;
      }
      return true;
    }

    async function writeAndShare(file: CsvFile, table: Table): Promise<void> {
      let isComplete = false;
      try {
        isComplete = await writeTable(file, table);
      } finally {
        set({ progress: null });
        if (!isComplete) file.discard();
      }
      if (isComplete) await file.share();
    }

    return {
      isExporting: false,
      progress: null,
      cancelExport: () => set({ progress: null }),

      async startExport(title, table) {
        if (get().isExporting) return;
        set({ isExporting: true });
        try {
          await writeAndShare(sharing.createCsvFile(fileNameFor(title, 'csv')), table);
        } finally {
          set({ isExporting: false });
        }
      },
    };
  }),
);

export function useExportState<Slice>(select: (state: ExportState) => Slice): Slice {
  return useStore(useExportStore(), select);
}

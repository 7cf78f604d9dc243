import type { ComponentProps } from 'react';
import { useHeaderActions } from '../navigation/useHeaderActions';
import { ExportButton } from './ExportButton';
import { ShareRankingButton, type Ranking } from './ShareRankingButton';

interface HeaderExportProps extends ComponentProps<typeof ExportButton> {
  /** Adds a button that shares the ranking's top rows as an image. */
  getRanking?(): Ranking;
}

/** Puts export buttons in the screen's header for as long as it is rendered. */
export function HeaderExport({ title, table, getRanking, disabled }: HeaderExportProps): null {
  useHeaderActions(
    <>
      {getRanking && (
        <ShareRankingButton title={title} getRanking={getRanking} disabled={disabled} />
      )}
      <ExportButton title={title} table={table} disabled={disabled} />
    </>,
  );
  return null;
}

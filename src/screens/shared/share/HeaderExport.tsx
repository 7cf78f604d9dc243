import type { ComponentProps } from 'react';
import { useHeaderActions } from '../navigation/useHeaderActions';
import { useStableCallback } from '../ui/useStableCallback';
import { ExportButton } from './ExportButton';
import { ShareRankingButton, type Ranking } from './ShareRankingButton';

interface HeaderExportProps extends ComponentProps<typeof ExportButton> {
  /** Adds a button that shares the ranking's top rows as an image. */
  getRanking?(): Ranking;
}

/** Puts export buttons in the screen's header for as long as it is rendered. */
export function HeaderExport({ title, table, getRanking, disabled }: HeaderExportProps): null {
  // The header updates after the screen, and a press in between must export what is shown.
  const getTable = useStableCallback(table);
  useHeaderActions(
    <>
      {getRanking && (
        <ShareRankingButton title={title} getRanking={getRanking} disabled={disabled} />
      )}
      <ExportButton title={title} table={getTable} disabled={disabled} />
    </>,
  );
  return null;
}

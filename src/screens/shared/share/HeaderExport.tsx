import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ComponentProps } from 'react';
import { ExportButton } from './ExportButton';
import { ShareRankingButton, type Ranking } from './ShareRankingButton';

interface HeaderExportProps extends ComponentProps<typeof ExportButton> {
  /** Adds a button that shares the ranking's top rows as an image. */
  getRanking?(): Ranking;
}

/** Puts export buttons in the screen's header for as long as it is rendered. */
export function HeaderExport({ title, table, getRanking, disabled }: HeaderExportProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <>
          {getRanking && (
            <ShareRankingButton title={title} getRanking={getRanking} disabled={disabled} />
          )}
          <ExportButton title={title} table={table} disabled={disabled} />
        </>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, table, getRanking, disabled]);
  return null;
}

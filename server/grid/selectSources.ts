import { GRID_IDS, isGridId, type GridId } from '../../domain/grid/grids';
import { servesGrid, type Feed, type GridSource } from './source';

export function parseGridId(text: string): GridId {
  const id = text.toUpperCase();
  if (!isGridId(id)) throw new Error(`"${id}" is not covered. Use one of: ${GRID_IDS.join(' ')}`);
  return id;
}

/** The sources cut down to the named grids and source. Naming none keeps all. */
export function selectSources(
  sources: readonly GridSource[],
  gridIds: readonly GridId[],
  sourceId?: string,
): GridSource[] {
  const isChosen = (feed: Feed): boolean =>
    gridIds.length === 0 || gridIds.some((id) => servesGrid(feed, id));
  const covering = sources
    .map(({ feeds, forecast, ...source }) => ({
      ...source,
      feeds: feeds.filter(isChosen),
      forecast: forecast && { ...forecast, feeds: forecast.feeds.filter(isChosen) },
    }))
    .filter(({ feeds, forecast }) => feeds.length > 0 || forecast?.feeds.length);
  const chosen = covering.filter(({ id }) => id === (sourceId?.toLowerCase() ?? id));
  if (chosen.length === 0) {
    throw new Error(
      `--source must be ${covering.map(({ id }) => id).join(' or ')}, not "${sourceId}"`,
    );
  }
  return chosen;
}

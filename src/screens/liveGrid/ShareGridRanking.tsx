import type { ReactElement } from 'react';
import { appendNotice, describeFeeds } from '../../../domain/grid/basis';
import { describeArea } from '../../../domain/grid/headline';
import { rankGrids, type RankingOrder } from '../../../domain/grid/list';
import { formatUtc, toInstant } from '../../../domain/grid/time';
import type { GridList } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import { getBandColor } from '../../theme/gridColors';
import {
  MAX_ROW_COUNT,
  ShareRankingButton,
  type Ranking,
} from '../shared/share/ShareRankingButton';
import { MEASURE_VIEWS, type GridMeasure } from './measures';

const RANKING_VIEWS: Record<RankingOrder, { title: string; measure: GridMeasure }> = {
  cleanest: { title: 'Cleanest live grids', measure: 'intensity' },
  dirtiest: { title: 'Dirtiest live grids', measure: 'intensity' },
  renewable: { title: 'Most renewable live grids', measure: 'renewable' },
};

const MEASURE_NAMES: Record<GridMeasure, string> = {
  intensity: 'Direct CO₂',
  renewable: 'Renewable share',
};

interface ShareGridRankingProps {
  list: GridList;
  order: RankingOrder;
}

export function ShareGridRanking({ list, order }: ShareGridRankingProps): ReactElement {
  const nowMs = useNowMs();
  const { title, measure } = RANKING_VIEWS[order];
  const ranking = rankGrids(list.countries, order, nowMs);

  function getRanking(): Ranking {
    const { field, bands, format } = MEASURE_VIEWS[measure];
    const topGrids = ranking.slice(0, MAX_ROW_COUNT);
    return {
      caption: `${MEASURE_NAMES[measure]} of domestic generation in each grid’s latest complete hour, at ${formatUtc(toInstant(nowMs))}. Ranked: ${ranking.length} of ${list.countries.length} covered.`,
      rows: topGrids.map(({ countryName, area, headline }) => ({
        title: countryName,
        subtitle: describeArea(area, headline) ?? undefined,
        value: format(headline[field]),
        amount: headline[field],
        color: getBandColor(bands, headline[field]),
      })),
      sources: describeFeeds(
        topGrids.flatMap(({ source, credit, headline: { fetchedAt } }) =>
          source && credit ? { source, credit, fetchedAt } : [],
        ),
      ),
    };
  }

  return (
    <ShareRankingButton
      title={appendNotice(title, list.notice)}
      disabled={ranking.length === 0}
      getRanking={getRanking}
    />
  );
}

import type { ReactElement } from 'react';
import type { RankedCountry, RankingId } from '../../../../domain/rankings/countryRankings';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { RANKING_VIEWS } from './rankingViews';

interface CountryRowProps extends Partial<ListRowProps> {
  country: RankedCountry;
  rankingId: RankingId;
}

/** A country in a ranking, which leads to its page. */
export function CountryRow({ country, rankingId, ...props }: CountryRowProps): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const { formatSubtitle, formatValue } = RANKING_VIEWS[rankingId];
  return (
    <ListRow
      testID="country-row"
      rank={country.rank}
      title={country.name}
      subtitle={formatSubtitle(country, dataset)}
      value={formatValue(country.value)}
      onPress={() => goTo.country(country.code)}
      {...props}
    />
  );
}

import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findCountryFigures } from '../../../../domain/rankings/countries';
import {
  findExclusionReason,
  type RankedCountry,
  type RankingId,
} from '../../../../domain/rankings/countryRankings';
import { useDataset } from '../../../services/dataset/useDataset';
import { column, space } from '../../../theme';
import { getBandColor, INTENSITY_BANDS, type ColorBands } from '../../../theme/gridColors';
import { SCORE_BANDS } from '../../../theme/rankingColors';
import { BandLegend } from '../grid/BandLegend';
import { useGoTo } from '../navigation/useGoTo';
import { AreaMap } from '../plant/AreaMap';
import { ListRow } from '../ui/ListRow';
import { CountryRow } from './CountryRow';
import { RANKING_VIEWS } from './rankingViews';

const SCALES = {
  cleanest: { unit: 'g/kWh', bands: INTENSITY_BANDS },
  transition: { unit: 'Score', bands: SCORE_BANDS },
} satisfies Partial<Record<RankingId, { unit: string; bands: ColorBands }>>;

type MappedRankingId = keyof typeof SCALES;

export function hasRankingMap(rankingId: RankingId): rankingId is MappedRankingId {
  return rankingId in SCALES;
}

interface RankingMapProps {
  rankingId: MappedRankingId;
  ranking: readonly RankedCountry[];
}

/** Every ranked country shaded by its figure. A tap on one shows its row. */
export function RankingMap({ rankingId, ranking }: RankingMapProps): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const { width } = useWindowDimensions();
  const [selectedCode, setSelectedCode] = useState('');
  const { unit, bands } = SCALES[rankingId];
  const areas = useMemo(
    () => ranking.map(({ code, value }) => ({ code, color: getBandColor(bands, value) })),
    [ranking, bands],
  );

  function renderSelection(): ReactElement {
    const rankedCountry = ranking.find(({ code }) => code === selectedCode);
    if (rankedCountry) return <CountryRow country={rankedCountry} rankingId={rankingId} />;
    const country = findCountryFigures(dataset, selectedCode);
    if (!country) return <ListRow title="Tap a country" subtitle="Unshaded ones are not ranked" />;
    return (
      <ListRow
        title={country.name}
        subtitle={`Not ranked: ${findExclusionReason(country, rankingId)}`}
        onPress={() => goTo.country(country.code)}
      />
    );
  }

  return (
    <View style={styles.page}>
      <View style={[styles.map, { maxHeight: width }]}>
        <AreaMap
          label={`Map: ${RANKING_VIEWS[rankingId].title}`}
          areas={areas}
          onAreaPress={setSelectedCode}
        />
      </View>
      <View style={styles.legend}>
        <BandLegend bands={bands} unit={unit} />
      </View>
      {renderSelection()}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  map: { flex: 1 },
  legend: { paddingHorizontal: space.lg, paddingTop: space.md },
});

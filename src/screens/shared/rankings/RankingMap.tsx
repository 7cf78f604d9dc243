import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findCountryFigures } from '../../../../domain/rankings/countries';
import {
  findExclusionReason,
  type RankedCountry,
  type RankingId,
} from '../../../../domain/rankings/countryRankings';
import { useDataset } from '../../../services/dataset/useDataset';
import { column, space } from '../../../theme';
import { INTENSITY_BANDS } from '../../../theme/gridColors';
import { SCORE_BANDS } from '../../../theme/rankingColors';
import { useGoTo } from '../navigation/useGoTo';
import { AreaMap } from '../plant/AreaMap';
import { ListRow } from '../ui/ListRow';
import { Muted } from '../ui/Muted';
import { CountryRow } from './CountryRow';
import { RANKING_VIEWS } from './rankingViews';

type Bands = readonly { from: number; color: string }[];

const SCALES = {
  cleanest: {
    unit: 'g/kWh',
    bands: INTENSITY_BANDS,
  },
  transition: { unit: 'Score', bands: SCORE_BANDS },
} satisfies Partial<Record<RankingId, { unit: string; bands: Bands }>>;

type MappedRankingId = keyof typeof SCALES;

export function hasRankingMap(rankingId: RankingId): rankingId is MappedRankingId {
  return rankingId in SCALES;
}

function getBandColor(bands: Bands, value: number): string {
  return bands.reduce((band, nextBand) => (value >= nextBand.from ? nextBand : band)).color;
}

interface RankingMapProps {
  rankingId: MappedRankingId;
  ranking: readonly RankedCountry[];
}

/** Every ranked country shaded by its figure. A tap on one shows its row. */
export function RankingMap({ rankingId, ranking }: RankingMapProps): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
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
    <>
      <AreaMap
        label={`Map: ${RANKING_VIEWS[rankingId].title}`}
        areas={areas}
        onAreaPress={setSelectedCode}
      />
      <View style={column}>
        <View aria-hidden style={styles.legend}>
          {bands.map(({ from, color }) => (
            <View key={from} style={[styles.band, { borderTopColor: color }]}>
              <Muted maxFontSizeMultiplier={1.2}>{from}</Muted>
            </View>
          ))}
          <Muted style={styles.unit}>{unit}</Muted>
        </View>
        {renderSelection()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', paddingHorizontal: space.lg, paddingTop: space.md },
  band: { flex: 1, borderTopWidth: space.sm },
  unit: { alignSelf: 'flex-end', paddingLeft: space.sm },
});

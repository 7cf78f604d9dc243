import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RankedCountry } from '../../../domain/rankings/countryRankings';
import { getTransitions } from '../../../domain/rankings/transition';
import { toggled } from '../../../domain/util/toggled';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import type { RankingMode } from '../shared/navigation/routes';
import { CountryRanking } from '../shared/rankings/CountryRanking';
import { CountryRow } from '../shared/rankings/CountryRow';
import { ScoreBar, ScoreParts } from '../shared/rankings/ScoreParts';
import { IconButton } from '../shared/ui/Button';

interface ScoreRankingProps {
  mode?: RankingMode;
  onModeChange(mode: RankingMode): void;
}

/** The transition ranking, in which a row expands into the three parts of its score. */
export function ScoreRanking(props: ScoreRankingProps): ReactElement {
  const transitions = getTransitions(useDataset(), useCurrentYear());
  const [expandedCodes, setExpandedCodes] = useState<string[]>([]);

  function renderRow(country: RankedCountry): ReactElement {
    const transition = transitions[country.index];
    const isExpanded = expandedCodes.includes(country.code);
    const expandButton = (
      <IconButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={`Parts of the score of ${country.name}`}
        aria-expanded={isExpanded}
        onPress={() => setExpandedCodes(toggled(expandedCodes, country.code))}
      />
    );
    return (
      <>
        <CountryRow country={country} rankingId="transition" trailing={expandButton}>
          <ScoreBar transition={transition} />
        </CountryRow>
        {isExpanded && (
          <View style={styles.parts}>
            <ScoreParts transition={transition} />
          </View>
        )}
      </>
    );
  }

  return <CountryRanking {...props} rankingId="transition" renderRow={renderRow} />;
}

const styles = StyleSheet.create({
  parts: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findCountry } from '../../../domain/dataset/dataset';
import { toIntensityQuantity } from '../../../domain/format/energy';
import { formatPct, power } from '../../../domain/format/format';
import { describeHeadline, formatGridSubject } from '../../../domain/grid/basis';
import { totalMwOf } from '../../../domain/grid/fuels';
import { describeArea, formatAge, listCautions } from '../../../domain/grid/headline';
import { formatUtc } from '../../../domain/grid/time';
import type { GridDescription } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { Cautions } from '../shared/grid/Cautions';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CitedFigures } from '../shared/share/CitedFigures';
import { Card } from '../shared/ui/Card';
import { Chip, Chips } from '../shared/ui/Chip';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import type { SnapshotProps } from './SnapshotProps';

interface HeadlineProps extends SnapshotProps {
  lastRefreshFailed: boolean;
}

/** The figures of the latest complete hour, with its time and area. */
export function Headline({ snapshot, clock, lastRefreshFailed }: HeadlineProps): ReactElement {
  const nowMs = useNowMs();
  const area = describeArea(snapshot.area, snapshot);
  const bases = describeHeadline(snapshot);
  return (
    <View style={styles.headline}>
      <Card testID="grid-headline">
        <View accessible>
          <Text variant="titleSmall">{clock.formatPeriod(Date.parse(snapshot.headlineHour))}</Text>
          <Muted>
            {clock.name} · ended {formatAge(snapshot, nowMs)}
          </Muted>
          {area ? <Muted>{area}</Muted> : null}
        </View>
        <CitedFigures
          subject={`${formatGridSubject(snapshot)}. Hour from ${formatUtc(snapshot.headlineHour)}`}
          figures={[
            {
              label: 'Carbon intensity',
              ...toIntensityQuantity(snapshot.carbonIntensityGPerKwh),
              basis: bases.intensity,
            },
            { label: 'Renewable', value: formatPct(snapshot.renewablePct), basis: bases.renewable },
            {
              label: 'Generation',
              ...power(totalMwOf(snapshot.mwByFuel)),
              basis: bases.generation,
            },
          ]}
        />
        <Cautions labels={listCautions(snapshot, nowMs, lastRefreshFailed)} />
      </Card>
      <CountryLinks grid={snapshot} />
    </View>
  );
}

function CountryLinks({ grid }: { grid: GridDescription }): ReactElement {
  const { countryCode, countryName, zone } = grid;
  const goTo = useGoTo();
  const country = findCountry(useDataset(), countryCode);
  return (
    <Chips>
      {zone !== null && (
        <Chip
          role="button"
          label={`${countryName} grid`}
          trailingIcon="chevron-right"
          onPress={() => goTo.screen('CountryGrid', { countryCode })}
        />
      )}
      {country && (
        <Chip
          role="button"
          label="Country page"
          trailingIcon="chevron-right"
          onPress={() => goTo.country(countryCode)}
        />
      )}
    </Chips>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.sm },
});

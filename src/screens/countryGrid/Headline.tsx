import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPct, power } from '../../../domain/format/format';
import { totalMwOf } from '../../../domain/grid/fuels';
import { describeArea, formatAge, staleReasonOnDevice } from '../../../domain/grid/headline';
import type { WallClock } from '../../../domain/grid/wallClock';
import type { GridSnapshot } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import type { Live } from '../../services/grid/useGrid';
import { space } from '../../theme';
import { Cautions } from '../shared/grid/Cautions';
import { LiveNotes } from '../shared/grid/LiveStatus';
import { Card } from '../shared/ui/Card';
import { Figures } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';

interface HeadlineProps {
  snapshot: GridSnapshot;
  live: Live<GridSnapshot>;
  clock: WallClock;
}

/** The figures of the latest complete hour, with when and where they hold. */
export function Headline({ snapshot, live, clock }: HeadlineProps): ReactElement {
  const area = describeArea(snapshot.area, snapshot);
  const nowMs = useNowMs();
  return (
    <View style={styles.headline}>
      <LiveNotes live={live} />
      <Card testID="grid-headline">
        <View accessible>
          <Text variant="titleSmall">{clock.hour(Date.parse(snapshot.headlineHour))}</Text>
          <Muted>
            {clock.name} · ended {formatAge(snapshot, nowMs)}
          </Muted>
          {area ? <Muted>{area}</Muted> : null}
        </View>
        <Figures
          figures={[
            {
              label: 'Carbon intensity',
              value: formatNumber(snapshot.carbonIntensityGPerKwh),
              unit: 'g/kWh',
            },
            { label: 'Renewable', value: formatPct(snapshot.renewablePct) },
            { label: 'Generation', ...power(totalMwOf(snapshot.mwByFuel)) },
          ]}
        />
        <Cautions
          headline={snapshot}
          staleReason={staleReasonOnDevice(snapshot, nowMs, live.lastRefreshFailed)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.md },
});

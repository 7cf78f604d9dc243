import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPct } from '../../../../domain/format/format';
import { hasMuchUnknownFuel } from '../../../../domain/grid/headline';
import type { StaleReason } from '../../../../domain/grid/staleness';
import type { GridHeadline } from '../../../../domain/grid/wire';
import { space } from '../../../theme';
import { Badge } from '../ui/Badge';

const STALE_LABELS: Record<StaleReason, string> = {
  refresh_failed: 'Stale: refresh failed',
  late: 'Stale: over 3 hours old',
};

interface CautionsProps {
  headline: GridHeadline;
  staleReason: StaleReason | null;
}

/** The reasons to read a headline's figures with care, if there are any. */
export function Cautions({ headline, staleReason }: CautionsProps): ReactElement | null {
  const isVague = hasMuchUnknownFuel(headline);
  if (!staleReason && !isVague) return null;
  return (
    <View style={styles.badges}>
      {staleReason && <Badge tone="caution" label={STALE_LABELS[staleReason]} />}
      {isVague && <Badge tone="caution" label={`${formatPct(headline.unknownPct)} unknown fuel`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});

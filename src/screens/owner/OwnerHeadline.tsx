import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { co2, formatCount, formatPower, power } from '../../../domain/format/format';
import type { Portfolio } from '../../../domain/owners/portfolio';
import { space } from '../../theme';
import { RowsCard } from '../shared/ui/Card';
import { Figures } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';
import { Note } from '../shared/ui/Note';
import { Text } from '../shared/ui/Text';

export function OwnerHeadline({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { name, whole, byShare, withoutShare } = portfolio;
  return (
    <View style={styles.headline}>
      <View>
        <Text variant="headlineMedium" role="heading" aria-level={2}>
          {name}
        </Text>
        <Muted variant="bodyMedium">{summaryOf(portfolio)}</Muted>
      </View>
      {whole.operatingCount > 0 && (
        <RowsCard>
          <Measure title="Whole plants" sums={whole} />
          {byShare.operatingCount > 0 && <Measure title="By its stated share" sums={byShare} />}
        </RowsCard>
      )}
      {withoutShare.operatingCount > 0 && <Note>{missingSharesOf(portfolio)}</Note>}
    </View>
  );
}

function Measure({ title, sums }: { title: string; sums: Portfolio['byShare'] }): ReactElement {
  return (
    <View testID={`measure:${title}`} style={styles.measure}>
      <Text variant="labelLarge">{title}</Text>
      <Figures
        figures={[
          { label: 'Operating capacity', ...power(sums.capacityMw) },
          { label: 'Estimated CO₂/yr', ...co2(sums.annualCo2T) },
        ]}
      />
    </View>
  );
}

function summaryOf({ whole, countries, holdings }: Portfolio): string {
  if (whole.operatingCount === 0) return `${formatCount(holdings.length, 'plant')}, none operating`;
  const where = formatCount(countries.length, 'country', 'countries');
  return `${formatCount(whole.operatingCount, 'operating plant')} in ${where}`;
}

function missingSharesOf({ byShare, withoutShare }: Portfolio): string {
  if (byShare.operatingCount === 0) {
    return 'The sources state no share for this company, so its own part may be smaller.';
  }
  const plants = formatCount(withoutShare.operatingCount, 'plant');
  return `No share is stated for ${plants} (${formatPower(withoutShare.capacityMw)}), counted only under whole plants.`;
}

const styles = StyleSheet.create({
  headline: { gap: space.md },
  measure: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});

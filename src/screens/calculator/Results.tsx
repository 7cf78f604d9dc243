import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { equivalentsOf, HOURS_PER_YEAR, T_PER_YEAR } from '../../../domain/emissions/emissions';
import { formatCount, formatNumber } from '../../../domain/format/format';
import type { Status } from '../../../domain/model/status';
import type { Estimate } from '../../../domain/saved/calculator';
import { formatLifetimeBasis, STATUS_WORDING } from '../../../domain/saved/statusWording';
import { space, tabular, TOUCH_TARGET } from '../../theme';
import { Card, RowsCard } from '../shared/ui/Card';
import { IconTile } from '../shared/ui/IconTile';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';
import { Section } from '../shared/ui/Section';
import { Text } from '../shared/ui/Text';

/** Null while a factor is not valid. */
type Props = { estimate: Estimate | null };

const NO_FIGURE = '–';

/** In characters, on a 320-point screen. */
const LONGEST_LARGE_FIGURE = 13;

export const formatTonnes = (amountT: number): string => `${formatNumber(amountT)}\u00a0t`;

interface ResultsProps extends Props {
  status: Status;
  /** The basis of the annual figure. By default it is the estimate's label, as plain text. */
  basis?: ReactNode;
}

/** Exact figures, each above the sum that gives it. */
export function Results({ estimate, status, basis }: ResultsProps): ReactElement {
  // The card keeps its height while it has no figures, or the field being edited would jump.
  const [minHeight, setMinHeight] = useState(0);
  const annual = estimate ? formatTonnes(estimate.annualT) : NO_FIGURE;
  const [lifetime, lifetimeBasis] = estimate ? formatLifetime(estimate) : [NO_FIGURE, ''];
  return (
    <Card
      style={!estimate && { minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      <View accessible testID="annual">
        <Muted variant="labelMedium">Annual CO₂{STATUS_WORDING[status].annualSuffix}</Muted>
        <Text
          variant={annual.length > LONGEST_LARGE_FIGURE ? 'headlineSmall' : 'displaySmall'}
          maxFontSizeMultiplier={1.1}
          style={tabular}
        >
          {annual}
        </Text>
        <Muted>{estimate ? formatFormula(estimate) : 'Correct the factor below'}</Muted>
      </View>
      <View testID="annual-basis" style={styles.basis}>
        {basis ?? (
          <Muted variant="labelMedium">{estimate && (estimate.basisLabel ?? 'As saved')}</Muted>
        )}
      </View>
      <Divider />
      <View accessible testID="lifetime" style={styles.lifetime}>
        <Muted variant="labelMedium">Lifetime CO₂</Muted>
        <Text variant="titleLarge" maxFontSizeMultiplier={1.5} style={tabular}>
          {lifetime}
        </Text>
        <Muted>{lifetimeBasis}</Muted>
      </View>
      {estimate && estimate.lifetimeByUnitT !== null && (
        <View accessible testID="lifetime-by-unit" style={styles.lifetime}>
          <Text variant="labelLarge" style={tabular}>
            Unit by unit: {formatTonnes(estimate.lifetimeByUnitT)}
          </Text>
          <Muted>{formatUnitBasis(estimate)}</Muted>
        </View>
      )}
    </Card>
  );
}

function formatFormula({ capacityMw, capacityFactor, emissionFactor }: Estimate): string {
  return [
    `${formatNumber(capacityMw, 3)} MW`,
    capacityFactor,
    `${formatNumber(HOURS_PER_YEAR)} h`,
    `${emissionFactor} t/MWh`,
  ].join(' × ');
}

function formatLifetime(estimate: Estimate): [figure: string, basis: string] {
  const { lifetimeT, yearsInService, status } = estimate;
  return lifetimeT === null || yearsInService === null
    ? ['Lifetime unavailable', STATUS_WORDING[status].noLifetimeReason]
    : [formatTonnes(lifetimeT), formatLifetimeBasis(yearsInService, status)];
}

function formatUnitBasis({ retiredUnitCount, undatedUnitCount }: Estimate): string {
  const clauses = ['Each unit over its own years'];
  if (retiredUnitCount) clauses.push(`${formatCount(retiredUnitCount, 'retired unit')} included`);
  if (undatedUnitCount) clauses.push(`${formatCount(undatedUnitCount, 'undated unit')} left out`);
  return clauses.join(', ');
}

const EQUIVALENTS = [
  { key: 'cars', icon: 'car-outline', noun: 'car', verb: 'emits' },
  { key: 'homes', icon: 'home-outline', noun: 'home', verb: 'emits' },
  { key: 'trees', icon: 'pine-tree', noun: 'tree', verb: 'absorbs' },
] as const;

export function Equivalents({ estimate }: Props): ReactElement {
  const counts = estimate && equivalentsOf(estimate.annualT);
  return (
    <Section title="A year’s CO₂ equals">
      <RowsCard>
        {EQUIVALENTS.map(({ key, icon, noun, verb }) => (
          <ListRow
            key={key}
            testID={key}
            leading={<IconTile icon={icon} />}
            title={counts ? formatCount(counts[key], noun) : `${NO_FIGURE} ${key}`}
            subtitle={`Each ${verb} ${T_PER_YEAR[key]} t a year`}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  lifetime: { gap: 2 },
  basis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: TOUCH_TARGET,
    marginVertical: -space.md,
  },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { equivalentsOf, HOURS_PER_YEAR, T_PER_YEAR } from '../../../domain/emissions/emissions';
import { formatCount, formatNumber } from '../../../domain/format/format';
import { STATUS_PROFILES } from '../../../domain/model/status';
import type { Estimate } from '../../../domain/saved/calculator';
import { tabular } from '../../theme';
import { Card, RowsCard } from '../shared/ui/Card';
import { IconTile } from '../shared/ui/IconTile';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';
import { Section } from '../shared/ui/Section';

/** Null while a factor is not valid. */
type Props = { estimate: Estimate | null };

const NO_FIGURE = '–';

/** In characters, on a 320-point screen. */
const LONGEST_LARGE_FIGURE = 13;

const tonnes = (amountT: number): string => `${formatNumber(amountT)}\u00a0t`;

interface ResultsProps extends Props {
  isOperating: boolean;
  /** How far to trust the annual figure. */
  trust?: string | null;
}

/** Exact figures, each above the sum that gives it. */
export function Results({ estimate, isOperating, trust }: ResultsProps): ReactElement {
  // The card keeps its height while it has no figures, or the field being edited would jump.
  const [minHeight, setMinHeight] = useState(0);
  const annual = estimate ? tonnes(estimate.annualT) : NO_FIGURE;
  const [lifetime, lifetimeBasis] = estimate ? lifetimeOf(estimate) : [NO_FIGURE, ''];
  return (
    <Card
      style={!estimate && { minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      <View accessible testID="annual">
        <Muted variant="labelMedium">
          Annual CO₂{isOperating ? '' : ' when it ran'}, estimated
        </Muted>
        <Text
          variant={annual.length > LONGEST_LARGE_FIGURE ? 'headlineSmall' : 'displaySmall'}
          maxFontSizeMultiplier={1.1}
          style={tabular}
        >
          {annual}
        </Text>
        <Muted>{estimate ? formulaOf(estimate) : 'Correct the factor below'}</Muted>
        {trust ? <Muted>{trust}</Muted> : null}
      </View>
      <Divider />
      <View accessible testID="lifetime" style={styles.lifetime}>
        <Muted variant="labelMedium">Lifetime CO₂, to date</Muted>
        <Text variant="titleLarge" maxFontSizeMultiplier={1.5} style={tabular}>
          {lifetime}
        </Text>
        <Muted>{lifetimeBasis}</Muted>
      </View>
    </Card>
  );
}

function formulaOf({ capacityMw, capacityFactor, emissionFactor }: Estimate): string {
  return [
    `${formatNumber(capacityMw, 3)} MW`,
    capacityFactor,
    `${formatNumber(HOURS_PER_YEAR)} h`,
    `${emissionFactor} t/MWh`,
  ].join(' × ');
}

function lifetimeOf(estimate: Estimate): [figure: string, basis: string] {
  const { lifetimeT, lifetimeByUnitT, yearsInService, status } = estimate;
  if (lifetimeT === null || yearsInService === null) {
    const unknown = STATUS_PROFILES[status].isClosed ? 'commission or closing' : 'commission';
    return ['Lifetime unavailable', `The ${unknown} year is not known`];
  }
  const size = STATUS_PROFILES[status].isClosed
    ? 'until it closed, at full size'
    : 'at today’s size';
  const byUnit = lifetimeByUnitT ? `\nUnit by unit: ${tonnes(lifetimeByUnitT)}` : '';
  return [tonnes(lifetimeT), `${formatCount(yearsInService, 'year')} ${size}${byUnit}`];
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

const styles = StyleSheet.create({ lifetime: { gap: 2 } });

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CitedSource } from '../../../../domain/citation/basis';
import type { PlantAmount } from '../../../../domain/query/plantAmounts';
import { space } from '../../../theme';
import { BarChart } from '../charts/BarChart';
import { inPowerUnits } from '../charts/scales';
import { computeTotal, type ChartProps } from '../charts/series';
import { PlantsFact } from '../plant/PlantsFact';
import { ShareChartButton } from '../share/ShareChartButton';
import { RowsCard } from '../ui/Card';
import { Text } from '../ui/Text';

interface YearBarsCardProps extends Pick<ChartProps, 'label' | 'steps' | 'series'> {
  /** The area and fuels that the chart describes. */
  subject: string;
  initialStep: number;
  showsAnnouncements?: boolean;
  getPlants(step: number): readonly PlantAmount[];
  getSources(): readonly CitedSource[];
  /** Further rows of the card. */
  children?: ReactNode;
}

/** Bars of MW by year, over a row that opens the selected bar's plants. Remount it if `steps` change. */
export function YearBarsCard(props: YearBarsCardProps): ReactElement {
  const { label, subject, steps, series, initialStep, showsAnnouncements } = props;
  const { getPlants, getSources, children } = props;
  const [step, setStep] = useState(initialStep);
  const scale = inPowerUnits(series);
  const chart = (
    <BarChart {...scale} label={label} steps={steps} initialStep={step} onSelect={setStep} />
  );
  return (
    <RowsCard>
      <View style={styles.chart}>
        <View style={styles.heading}>
          <Text variant="titleSmall" style={styles.title}>
            {label}
          </Text>
          <ShareChartButton title={label} subject={subject} getSources={getSources}>
            {chart}
          </ShareChartButton>
        </View>
        {chart}
      </View>
      <PlantsFact
        label={`Plants ${steps[step].label.toLowerCase()}`}
        showsAnnouncements={showsAnnouncements}
        subject={subject}
        total={computeTotal(series, step) ?? 0}
        format={scale.format}
        getPlants={() => getPlants(step)}
      />
      {children}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.lg, paddingTop: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});

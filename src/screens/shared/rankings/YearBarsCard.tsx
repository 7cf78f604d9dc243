import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlantAmount } from '../../../../domain/query/plantAmounts';
import { space } from '../../../theme';
import { BarChart } from '../charts/BarChart';
import { inPowerUnits } from '../charts/scales';
import { computeTotal, type ChartProps } from '../charts/series';
import { PlantsFact } from '../plant/PlantsFact';
import { RowsCard } from '../ui/Card';

interface YearBarsCardProps extends Pick<ChartProps, 'label' | 'steps' | 'series'> {
  /** The area and fuels that the chart describes. */
  subject: string;
  initialStep: number;
  showsAnnouncements?: boolean;
  getPlants(step: number): readonly PlantAmount[];
  /** Further rows of the card. */
  children?: ReactNode;
}

/** Bars of MW by year, over a row that opens the selected bar's plants. Remount it if `steps` change. */
export function YearBarsCard(props: YearBarsCardProps): ReactElement {
  const { label, subject, steps, series, initialStep, showsAnnouncements, getPlants, children } =
    props;
  const [step, setStep] = useState(initialStep);
  const scale = inPowerUnits(series);
  return (
    <RowsCard>
      <View style={styles.chart}>
        <BarChart {...scale} label={label} steps={steps} initialStep={step} onSelect={setStep} />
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

const styles = StyleSheet.create({ chart: { padding: space.lg } });

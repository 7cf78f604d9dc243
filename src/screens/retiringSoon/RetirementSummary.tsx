import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { formatNumber, power } from '../../../domain/format/format';
import { describeFilter } from '../../../domain/query/criteria';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { sumAmounts } from '../../../domain/query/plantAmounts';
import {
  listDuePlants,
  sumDueMwByFuel,
  type RetirementQuery,
  type Retirements,
} from '../../../domain/rankings/retiringSoon';
import { yearsBetween } from '../../../domain/rankings/trend';
import { useDataset } from '../../services/dataset/useDataset';
import { space, useAppTheme } from '../../theme';
import { createFuelSeries } from '../shared/charts/fuelSeries';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { PlantsFact } from '../shared/plant/PlantsFact';
import { YearBarsCard } from '../shared/rankings/YearBarsCard';
import { CitedFigures } from '../shared/share/CitedFigures';
import { BASIS_WORDING } from './wording';

interface RetirementSummaryProps {
  query: RetirementQuery;
  retirements: Retirements;
  currentYear: number;
}

/** The list's total, and its MW by the year in which each unit is due. */
export function RetirementSummary(props: RetirementSummaryProps): ReactElement {
  // The list's rows render in the tap's task, so the chart renders after it.
  const { query, retirements, currentYear } = useDeferredValue(props);
  const dataset = useDeferredValue(useDataset());
  const { basis, fuels, countryCodes } = query;
  const { colors } = useAppTheme();
  const { firstYear, lastYear, units, plantCount, retiringMw } = retirements;
  const { title, basisLabel, method } = BASIS_WORDING[basis];
  const subject = describeFilter(dataset, { ...DEFAULT_FILTER, fuels, countryCodes });
  const listSubject = `${subject} (${basisLabel.toLowerCase()})`;
  const rows = units.map(({ row }) => row);
  const { sources } = describeTotalCapacity(dataset, rows);
  const years = yearsBetween(firstYear, lastYear);
  const upcomingPlants = listDuePlants(retirements, currentYear, lastYear);
  const nextDueYear = years.find(
    (year) => year >= currentYear && listDuePlants(retirements, year, year).length > 0,
  );

  return (
    <View style={styles.summary}>
      <View testID="retirement-summary">
        <CitedFigures
          subject={subject}
          figures={[
            {
              label: `Due ${firstYear} to ${lastYear}`,
              ...power(retiringMw),
              basis: { label: basisLabel, method, sources },
            },
            { label: plantCount === 1 ? 'Plant' : 'Plants', value: formatNumber(plantCount) },
          ]}
        />
      </View>
      {fuels.includes('storage') && <BatteryCoverageNote />}
      {retiringMw > 0 && (
        <YearBarsCard
          key={years.join()}
          label={`${title} by year`}
          subject={listSubject}
          steps={years.map((year) => ({ label: `Due in ${year}`, tick: String(year) }))}
          showsAnnouncements={basis === 'estimated'}
          initialStep={years.indexOf(nextDueYear ?? currentYear)}
          series={createFuelSeries(sumDueMwByFuel(dataset, retirements), colors)}
          getSources={() => sources}
          getPlants={(step) => listDuePlants(retirements, years[step], years[step])}
        >
          {firstYear < currentYear && (
            <PlantsFact
              showsAnnouncements
              label={`Plants due ${currentYear} to ${lastYear}`}
              subject={listSubject}
              total={sumAmounts(upcomingPlants)}
              getPlants={() => upcomingPlants}
            />
          )}
        </YearBarsCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md } });

import { useMemo, type ReactElement } from 'react';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { yearsInService } from '../../../domain/emissions/emissions';
import { plantTable } from '../../../domain/export/plantTable';
import { RANK_COLUMN } from '../../../domain/export/table';
import { formatCount, formatMw } from '../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import { getShortName } from '../../../domain/format/shortName';
import type { Plant } from '../../../domain/model/plant';
import { largestRows, oldestRows } from '../../../domain/rankings/leaderboards';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { useAppTheme } from '../../theme';
import { PlantRow } from '../shared/plant/PlantRow';
import { ListHeading } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { ProportionBar } from '../shared/ui/Bars';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';

const BOARDS = {
  largest: {
    title: 'Largest plants',
    caption: 'Operating capacity of one fuel on one site',
    rowsOf: largestRows,
    measure: (plant: Plant) => plant.capacityMw,
    describe: (plant: Plant) => ({ value: formatMw(plant.capacityMw) }),
  },
  oldest: {
    title: 'Oldest operating',
    caption: 'By commission year, where it is known. Many have been rebuilt since.',
    rowsOf: oldestRows,
    measure: (plant: Plant, currentYear: number) => yearsInService(plant, currentYear) ?? 0,
    describe: (plant: Plant, ageYears: number) => ({
      value: String(plant.commissionYear),
      valueCaption: formatCount(ageYears, 'year'),
    }),
  },
};

export function PlantBoard({ board }: { board: keyof typeof BOARDS }): ReactElement {
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const { title, caption, rowsOf, measure, describe } = BOARDS[board];
  const rows = rowsOf(dataset);
  const plants = useMemo(() => rows.map((row) => dataset.plantAt(row)), [dataset, rows]);

  const getRanking = (): Ranking => ({
    caption,
    sources: describeTotalCapacity(dataset, rows).sources,
    rows: plants.map((plant) => {
      const amount = measure(plant, currentYear);
      return {
        title: getShortName(plant),
        subtitle: fuelAndPlaceOf(dataset, plant),
        value: describe(plant, amount).value,
        amount,
        color: colors.fuel[plant.fuel],
      };
    }),
  });

  return (
    <>
      <HeaderExport
        title={title}
        table={() => plantTable(dataset, rows, { before: RANK_COLUMN })}
        getRanking={getRanking}
        disabled={rows.length === 0}
      />
      <ListScreen
        data={plants}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<ListHeading title={title} caption={caption} />}
        ListEmptyComponent={
          <EmptyState
            icon="trophy-outline"
            title="No plant to rank"
            text="None in this dataset qualifies. Try another leaderboard."
          />
        }
        renderItem={({ item: plant, index }) => {
          const size = measure(plant, currentYear);
          return (
            <PlantRow
              plant={plant}
              title={getShortName(plant)}
              rank={index + 1}
              {...describe(plant, size)}
            >
              <ProportionBar
                fraction={size / measure(plants[0], currentYear)}
                color={colors.fuel[plant.fuel]}
              />
            </PlantRow>
          );
        }}
      />
    </>
  );
}

import { useMemo, type ReactElement } from 'react';
import type { Dataset } from '../../../domain/dataset/dataset';
import { plantTable } from '../../../domain/export/plantTable';
import { RANK_COLUMN } from '../../../domain/export/table';
import { describeBatteryCoverage } from '../../../domain/format/batteryCoverage';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import { getShortName } from '../../../domain/format/shortName';
import { findArea, WORLD, type NamedArea } from '../../../domain/query/area';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { selectPlants, type Selection } from '../../../domain/query/selection';
import { selectArea } from '../../../domain/rankings/areas';
import { rankPlants, type PlantBoardId } from '../../../domain/rankings/leaderboards';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { useAppTheme } from '../../theme';
import { AreaPicker } from '../shared/plant/AreaPicker';
import { formatFuelChoice, FuelPicker, type FuelChoice } from '../shared/plant/FuelPicker';
import { PlantRow } from '../shared/plant/PlantRow';
import { ListHeading } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { ProportionBar } from '../shared/ui/Bars';
import { Chips } from '../shared/ui/Chip';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';
import { ListScreen } from '../shared/ui/Screen';
import type { BoardProps } from './BoardProps';
import { PLANT_BOARD_VIEWS } from './plantBoardViews';

function selectCandidates(dataset: Dataset, area: NamedArea, choice: FuelChoice): Selection {
  const { fuel, technology } = choice;
  if (!fuel && !technology) return selectArea(dataset, area);
  return selectPlants(dataset, {
    ...DEFAULT_FILTER,
    ...area.area,
    fuels: fuel ? [fuel] : [],
    technologies: technology ? [technology] : [],
  });
}

export function PlantBoard(props: BoardProps & { boardId: PlantBoardId }): ReactElement {
  const { boardId, params, setParams } = props;
  const { areaId = 'world', fuel, technology } = params;
  const { title, caption, measurePlant, describeTotal } = PLANT_BOARD_VIEWS[boardId];
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const area = findArea(dataset, areaId) ?? WORLD;

  const { projection, rows, entries } = useMemo(() => {
    const selection = selectCandidates(dataset, area, { fuel, technology });
    const rankedRows = rankPlants(selection, boardId);
    const plants = rankedRows.map((row) => selection.dataset.plantAt(row));
    return {
      projection: selection.dataset,
      rows: rankedRows,
      entries: plants.map((plant) => ({ plant, ...measurePlant(plant, currentYear) })),
    };
  }, [dataset, area, fuel, technology, boardId, measurePlant, currentYear]);

  const largestAmount = entries[0]?.amount;
  const coverage = fuel === 'storage' ? describeBatteryCoverage(dataset) : null;
  const exportTitle = [title, fuel && formatFuelChoice(params), area !== WORLD && area.name]
    .filter(Boolean)
    .join(' · ');

  const getRanking = (): Ranking => ({
    caption: coverage ? `${caption}. ${coverage}` : caption,
    sources: describeTotal(projection, rows).sources,
    rows: entries.map(({ plant, amount, value, valueCaption }) => ({
      title: getShortName(plant),
      subtitle: [fuelAndPlaceOf(dataset, plant), valueCaption].filter(Boolean).join(' · '),
      value,
      amount,
      color: colors.fuel[plant.fuel],
    })),
  });

  return (
    <>
      <HeaderExport
        title={exportTitle}
        table={() => plantTable(projection, rows, { before: RANK_COLUMN })}
        getRanking={getRanking}
        disabled={rows.length === 0}
      />
      <ListScreen
        data={entries}
        keyExtractor={({ plant }) => plant.id}
        ListHeaderComponent={
          <ListHeading title={title} caption={caption}>
            <Chips>
              <AreaPicker areaId={area.id} onChange={(id) => setParams({ areaId: id })} />
              <FuelPicker
                fuel={fuel}
                technology={technology}
                offersTechnologies
                onChange={setParams}
              />
            </Chips>
            {coverage && <Muted>{coverage}</Muted>}
          </ListHeading>
        }
        ListEmptyComponent={
          <EmptyState
            icon="trophy-outline"
            title="No plant to rank"
            text="Try another fuel or a wider area."
          />
        }
        renderItem={({ item: { plant, amount, ...figure }, index }) => (
          <PlantRow plant={plant} title={getShortName(plant)} rank={index + 1} {...figure}>
            <ProportionBar fraction={amount / largestAmount} color={colors.fuel[plant.fuel]} />
          </PlantRow>
        )}
      />
    </>
  );
}

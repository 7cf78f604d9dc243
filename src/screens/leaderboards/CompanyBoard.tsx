import { useMemo, type ReactElement } from 'react';
import { describeTotalCapacity, describeTotalCo2 } from '../../../domain/citation/totalBasis';
import { formatCo2, formatPower } from '../../../domain/format/format';
import {
  COMPANY_BOARDS,
  createBoardFilter,
  createGroupTable,
} from '../../../domain/owners/companyBoards';
import { describeEquityTotal } from '../../../domain/owners/equityBasis';
import { rankGroups, type RankedGroup } from '../../../domain/owners/ranking';
import { findArea, WORLD } from '../../../domain/query/area';
import { selectPlants } from '../../../domain/query/selection';
import { BOARD_SIZE } from '../../../domain/rankings/leaderboards';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { AreaPicker } from '../shared/plant/AreaPicker';
import { ListHeading } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { ProportionBar } from '../shared/ui/Bars';
import { Chips } from '../shared/ui/Chip';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListRow } from '../shared/ui/ListRow';
import { ListScreen } from '../shared/ui/Screen';
import type { BoardProps } from './BoardProps';
import { COMPANY_BOARD_VIEWS, CompanyMeasurePicker } from './CompanyMeasurePicker';

const CAPTION = 'Whole groups, by equity share';

const MEASURES = {
  annualCo2T: {
    describeTotal: describeTotalCo2,
    formatGroup: ({ annualCo2T, capacityMw }: RankedGroup) => ({
      value: formatCo2(annualCo2T),
      valueCaption: 'a year',
      subtitle: `${formatPower(capacityMw)} operating`,
    }),
  },
  capacityMw: {
    describeTotal: describeTotalCapacity,
    formatGroup: ({ annualCo2T, capacityMw }: RankedGroup) => ({
      value: formatPower(capacityMw),
      subtitle: annualCo2T > 0 ? `${formatCo2(annualCo2T)} CO₂ a year` : undefined,
    }),
  },
};

export function CompanyBoard({ params, setParams }: BoardProps): ReactElement {
  const { areaId = 'world', companiesBy = 'co2' } = params;
  const board = COMPANY_BOARDS[companiesBy];
  const { measure, subset, fuel } = board;
  const { title } = COMPANY_BOARD_VIEWS[companiesBy];
  const { describeTotal, formatGroup } = MEASURES[measure];
  const dataset = useDataset();
  const goTo = useGoTo();
  const area = findArea(dataset, areaId) ?? WORLD;
  const filter = useMemo(() => createBoardFilter(board, area), [board, area]);
  const groups = useMemo(
    () => rankGroups(dataset, filter, measure, BOARD_SIZE),
    [dataset, filter, measure],
  );
  const largestAmount = groups[0]?.[measure];

  /** The company's page leads with its world totals. Any other figure opens its own plants. */
  function openGroup(name: string): void {
    if (area === WORLD && !fuel) goTo.owner(name);
    else goTo.screen('Holdings', { name, subset, fuel, areaId: area.id });
  }

  function getRanking(): Ranking {
    const selection = selectPlants(dataset, filter);
    return {
      caption: CAPTION,
      sources: describeEquityTotal(dataset, describeTotal(selection.dataset, selection.rows))
        .sources,
      rows: groups.map((group) => ({
        title: group.name,
        amount: group[measure],
        ...formatGroup(group),
      })),
    };
  }

  return (
    <>
      <HeaderExport
        title={area === WORLD ? title : `${title} · ${area.name}`}
        table={() => createGroupTable(dataset, groups, area)}
        getRanking={getRanking}
        disabled={groups.length === 0}
      />
      <ListScreen
        data={groups}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <ListHeading title="Largest companies" caption={CAPTION}>
            <Chips>
              <AreaPicker areaId={area.id} onChange={(id) => setParams({ areaId: id })} />
              <CompanyMeasurePicker
                boardId={companiesBy}
                onChange={(id) => setParams({ companiesBy: id })}
              />
            </Chips>
          </ListHeading>
        }
        ListEmptyComponent={
          <EmptyState
            icon="domain-off"
            title="No company to rank"
            text="Try another measure or a wider area."
          />
        }
        renderItem={({ item: group, index }) => (
          <ListRow
            testID="company-row"
            rank={index + 1}
            title={group.name}
            onPress={() => openGroup(group.name)}
            {...formatGroup(group)}
          >
            <ProportionBar fraction={group[measure] / largestAmount} />
          </ListRow>
        )}
      />
    </>
  );
}

import { useMemo, type ReactElement } from 'react';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { formatNumber, formatPct, power } from '../../../domain/format/format';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { splitCapacity, type CapacityPart } from '../../../domain/outlook/beingBuilt';
import { createBeingBuiltTable } from '../../../domain/outlook/beingBuiltTable';
import { findArea, type NamedArea } from '../../../domain/query/area';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { selectPlants } from '../../../domain/query/selection';
import { computeTotals } from '../../../domain/query/totals';
import { sharePct, sumOf } from '../../../domain/util/sum';
import { useDataset } from '../../services/dataset/useDataset';
import { useAppTheme } from '../../theme';
import { powerFormatFor } from '../shared/charts/scales';
import type { BeingBuiltParams, ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { formatFuelChoice } from '../shared/plant/FuelPicker';
import { UnknownArea } from '../shared/plant/UnknownArea';
import { ListIntro } from '../shared/rankings/ListIntro';
import { CitedFigures } from '../shared/share/CitedFigures';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking, RankingRow } from '../shared/share/ShareRankingButton';
import { ProportionBar } from '../shared/ui/Bars';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListRow } from '../shared/ui/ListRow';
import { ListScreen } from '../shared/ui/Screen';
import { BeingBuiltHeader } from './BeingBuiltHeader';

export function BeingBuiltScreen({ navigation, route }: ScreenProps<'BeingBuilt'>): ReactElement {
  const params = route.params ?? {};
  const area = findArea(useDataset(), params.areaId ?? 'world');
  if (!area) return <UnknownArea onShowWorld={() => navigation.setParams({ areaId: 'world' })} />;
  return <BeingBuiltList area={area} params={params} onChange={navigation.setParams} />;
}

interface BeingBuiltListProps {
  area: NamedArea;
  params: BeingBuiltParams;
  onChange(change: BeingBuiltParams): void;
}

function BeingBuiltList({ area, params, onChange }: BeingBuiltListProps): ReactElement {
  const { fuel, status = 'construction', groupBy = 'fuel' } = params;
  const { colors } = useAppTheme();
  const goTo = useGoTo();
  const dataset = useDataset();
  const criteria = useMemo(
    () => ({ ...area.area, fuels: fuel ? [fuel] : [], statuses: [status] }),
    [area, fuel, status],
  );
  const filter = useMemo(() => ({ ...DEFAULT_FILTER, ...criteria }), [criteria]);
  const { dataset: projection, rows } = selectPlants(dataset, filter);
  const totals = useMemo(() => computeTotals(projection, rows), [projection, rows]);
  const parts = useMemo(() => splitCapacity(dataset, filter, groupBy), [dataset, filter, groupBy]);
  const largestMw = parts[0]?.capacityMw;
  const basis = describeTotalCapacity(dataset, rows);
  const format = powerFormatFor(totals.capacityMw);
  const statusLabel = STATUS_PROFILES[status].label;
  const subject = `${area.name}, ${formatFuelChoice({ fuel }).toLowerCase()}`;
  const formatShare = (mw: number): string => formatPct(sharePct(mw, totals.capacityMw));
  const companyNote = `The largest groups, by equity share. They hold ${formatShare(sumOf(parts, (part) => part.capacityMw))} of the total.`;
  const note = groupBy === 'company' && parts.length > 0 ? companyNote : null;

  function openPlants(part: CapacityPart): void {
    const table = { mode: 'table' } as const;
    switch (part.kind) {
      case 'fuel':
        return goTo.filterOnMap({ ...criteria, fuels: [part.fuel] }, table);
      case 'country':
        return goTo.filterOnMap({ ...criteria, countryCodes: [part.countryCode] }, table);
      case 'company':
        return goTo.screen('Holdings', { name: part.name, subset: status, fuel, areaId: area.id });
    }
  }

  const describePart = (part: CapacityPart): RankingRow => ({
    title: part.name,
    value: format(part.capacityMw),
    amount: part.capacityMw,
    color: part.kind === 'fuel' ? colors.fuel[part.fuel] : fuel && colors.fuel[fuel],
  });

  const getRanking = (): Ranking => ({
    caption: groupBy === 'company' ? `${subject}, by equity share` : subject,
    sources: basis.sources,
    rows: parts.map(describePart),
  });

  function renderPart({ item: part, index }: { item: CapacityPart; index: number }): ReactElement {
    const { title, value, color } = describePart(part);
    return (
      <ListRow
        testID="part-row"
        title={title}
        value={value}
        {...(part.kind === 'fuel'
          ? { leading: <FuelIcon fuel={part.fuel} /> }
          : { rank: index + 1 })}
        onPress={() => openPlants(part)}
      >
        <ProportionBar fraction={part.capacityMw / largestMw} color={color} />
      </ListRow>
    );
  }

  const plantsLink = rows.length > 0 && {
    linkText: 'Show on map',
    onPress: () => goTo.filterOnMap(criteria),
  };

  return (
    <>
      <HeaderExport
        title={`${statusLabel} by ${groupBy}`}
        table={() => createBeingBuiltTable(dataset, { parts, subject, status, basis })}
        getRanking={getRanking}
        disabled={parts.length === 0}
      />
      <ListScreen
        data={parts}
        keyExtractor={({ name }) => name}
        renderItem={renderPart}
        ListHeaderComponent={
          <BeingBuiltHeader
            choices={{ areaId: area.id, fuel, status, groupBy }}
            note={note}
            onChange={onChange}
          >
            <CitedFigures
              subject={subject}
              figures={[
                { label: statusLabel, ...power(totals.capacityMw), basis },
                {
                  label: rows.length === 1 ? 'Plant' : 'Plants',
                  value: formatNumber(rows.length),
                  ...plantsLink,
                },
              ]}
            />
          </BeingBuiltHeader>
        }
        ListEmptyComponent={
          <EmptyState
            icon="crane"
            title={
              rows.length > 0
                ? 'No owner is listed'
                : `Nothing ${statusLabel.toLowerCase()} is listed`
            }
            text="Try another area or fuel."
          />
        }
        ListFooterComponent={
          <ListIntro>{totals.mwByFuel.storage > 0 && <BatteryCoverageNote />}</ListIntro>
        }
      />
    </>
  );
}

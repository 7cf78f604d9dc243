import { useMemo, useState, type ReactElement } from 'react';
import { formatCount, formatPower } from '../../../domain/format/format';
import { FUELS } from '../../../domain/model/fuels';
import {
  groupRetirements,
  sumRetiringMw,
  type Retirement,
} from '../../../domain/rankings/retirementRows';
import {
  DEFAULT_RETIREMENT_QUERY,
  findRetirements,
  HORIZONS_YEARS,
  RETIREMENT_GROUPS,
  type RetirementGroup,
  type RetirementQuery,
} from '../../../domain/rankings/retiringSoon';
import { createRetirementTable } from '../../../domain/rankings/tables';
import { toggled } from '../../../domain/util/toggled';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { RetiringSoonParams, ScreenProps } from '../shared/navigation/routes';
import { ListHeading, ListIntro } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import { IconButton } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';
import { RetirementControls } from './RetirementControls';
import { RetirementRow } from './RetirementRow';
import { RetirementSummary } from './RetirementSummary';
import { BASIS_WORDING, getGroupWording } from './wording';

/** A group's id stands for its heading. */
type Item = Retirement | RetirementGroup;

function parseQuery(params: RetiringSoonParams = {}): RetirementQuery {
  const defaults = DEFAULT_RETIREMENT_QUERY;
  return {
    basis: params.basis ?? defaults.basis,
    horizonYears:
      HORIZONS_YEARS.find((years) => years === params.horizonYears) ?? defaults.horizonYears,
    fuels: FUELS.filter((fuel) => params.fuel?.split(',').includes(fuel)),
    countryCodes: params.countryCode ? params.countryCode.split(',') : [],
  };
}

function serializeQuery({ fuels, countryCodes, ...query }: RetirementQuery): RetiringSoonParams {
  return {
    ...query,
    fuel: fuels.join() || undefined,
    countryCode: countryCodes.join() || undefined,
  };
}

export function RetiringSoonScreen({
  navigation,
  route,
}: ScreenProps<'RetiringSoon'>): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const query = useMemo(() => parseQuery(route.params), [route.params]);
  const { basis } = query;
  const retirements = useMemo(
    () => findRetirements(dataset, currentYear, query),
    [dataset, currentYear, query],
  );
  const groups = useMemo(() => groupRetirements(retirements, basis), [retirements, basis]);
  // Folding a group is the way to the next one, past thousands of rows.
  const [foldedGroups, setFoldedGroups] = useState<RetirementGroup[]>([]);
  const items = RETIREMENT_GROUPS.flatMap((group): Item[] => {
    if (groups[group].length === 0) return [];
    return foldedGroups.includes(group) ? [group] : [group, ...groups[group]];
  });

  function renderHeading(group: RetirementGroup): ReactElement {
    const { title, note } = getGroupWording(basis, group);
    const plantCount = new Set(groups[group].map(({ row }) => row)).size;
    const total = `${formatCount(plantCount, 'plant')} · ${formatPower(sumRetiringMw(groups[group]))}`;
    const isFolded = foldedGroups.includes(group);
    return (
      <ListHeading
        title={title}
        caption={note ? `${total}\n${note}` : total}
        action={
          <IconButton
            icon={isFolded ? 'chevron-down' : 'chevron-up'}
            label={`${isFolded ? 'Show' : 'Hide'} ${title}`}
            onPress={() => setFoldedGroups(toggled(foldedGroups, group))}
          />
        }
      />
    );
  }

  return (
    <>
      <HeaderExport
        title={`${BASIS_WORDING[basis].title} by ${retirements.lastYear}`}
        table={() => createRetirementTable(dataset, currentYear, query)}
        disabled={items.length === 0}
      />
      <ListScreen
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : `${item.row}:${item.year}`)}
        getItemType={(item) => (typeof item === 'string' ? 'heading' : 'plant')}
        ListHeaderComponent={
          <ListIntro>
            <RetirementControls
              query={query}
              onChange={(changedQuery) => navigation.setParams(serializeQuery(changedQuery))}
            >
              <RetirementSummary
                query={query}
                retirements={retirements}
                currentYear={currentYear}
              />
            </RetirementControls>
          </ListIntro>
        }
        ListEmptyComponent={
          <EmptyState
            icon="timer-sand-empty"
            title={BASIS_WORDING[basis].emptyTitle}
            text="Try a longer horizon, or other fuels and countries."
          />
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            renderHeading(item)
          ) : (
            <RetirementRow retirement={item} basis={basis} currentYear={currentYear} />
          )
        }
      />
    </>
  );
}

import type { Stake } from '../../../domain/model/plant';
import { oncePer } from '../../../domain/util/memo';
import { countryNameOf } from '../geo/countries';
import type { EntityStake, UnitRecord } from '../read/record';
import { groupBy } from '../util/collections';
import type { CompanyCorrection } from './corrections';
import { computeNameKey, computeShortNameKey, isAcronym, removeAbbreviation } from './names';
import { collectAncestors, type Organisation, type Registry } from './registry';

/** Several countries each have a body of such a name. */
const GENERIC_NAME = /^(ministry|ministerio|minist[eè]re|department) [^()]*$/i;

export interface ResolvedStake {
  holder: Organisation;
  sharePct: number | null;
}

/** The owners and parents of one unit, as organisations. */
export interface ResolvedUnit {
  record: UnitRecord;
  owners: ResolvedStake[];
  parents: ResolvedStake[];
}

/** Resolves each name by the corrections, then by entity id, full name, and short name. */
export function resolveNames(
  records: readonly UnitRecord[],
  registry: Registry,
  corrections: readonly CompanyCorrection[],
): ResolvedUnit[] {
  for (const { owners, parents, countryCode } of records) {
    for (const { name } of [...owners, ...parents]) {
      registry.getOrCreate(name).countryCodes.add(countryCode);
    }
  }
  const companiesByAlias = new Map(
    corrections.flatMap(({ name, aliases = [] }) =>
      aliases.map((alias) => [registry.getOrCreate(alias), registry.getOrCreate(name)] as const),
    ),
  );
  const findByShortName = createShortNameFinder(registry);

  function resolveName(named: Organisation, countryCode: string): Organisation {
    if (GENERIC_NAME.test(named.name) && named.countryCodes.size > 1) {
      return registry.getOrCreate(`${named.name} (${countryNameOf(countryCode)})`);
    }
    return named.isEntity ? named : (findByShortName(named, countryCode) ?? named);
  }

  function resolveStakes(
    stakes: readonly Stake[],
    entityStakes: readonly EntityStake[] = [],
    countryCode: string,
  ): ResolvedStake[] {
    const named = stakes.map(({ name }) => registry.getOrCreate(name));
    const entities = entityStakes.map(({ entityId }) => registry.findById(entityId));
    return named.map((organisation, index) => {
      const match =
        companiesByAlias.get(organisation) ??
        findByEntityId(organisation, named, entities) ??
        resolveName(organisation, countryCode);
      const holder = companiesByAlias.get(match) ?? match;
      if (holder !== organisation) holder.aliases.add(organisation.name);
      return { holder, sharePct: stakes[index].sharePct };
    });
  }

  return records.map((record) => ({
    record,
    owners: resolveStakes(record.owners, record.ownerEntities, record.countryCode),
    parents: resolveStakes(record.parents, record.parentEntities, record.countryCode),
  }));
}

/** A row's names and ids are in different orders, so only one leftover of each can be paired. */
function findByEntityId(
  organisation: Organisation,
  named: readonly Organisation[],
  entities: readonly (Organisation | null)[],
): Organisation | null {
  const unmatchedNames = named.filter((other) => !entities.includes(other));
  const unmatchedEntities = entities.filter((entity) => !entity || !named.includes(entity));
  const isOnlyPair = unmatchedNames.length === 1 && unmatchedEntities.length === 1;
  return isOnlyPair && unmatchedNames[0] === organisation ? unmatchedEntities[0] : null;
}

type ShortNameFinder = (named: Organisation, countryCode: string) => Organisation | undefined;

/** Finds the one organisation that `named` is a short name or abbreviation of, if countries fit. */
function createShortNameFinder(registry: Registry): ShortNameFinder {
  const entries = registry.listAll().flatMap((organisation) => {
    const { name, shortNames } = organisation;
    const keys = new Set([computeShortNameKey(name), ...[name, ...shortNames].map(computeNameKey)]);
    return [...keys].map((key) => ({ key, organisation }));
  });
  const entriesByKey = groupBy(entries, ({ key }) => key);

  const listCandidates = oncePer((named: Organisation) =>
    (entriesByKey.get(computeNameKey(removeAbbreviation(named.name))) ?? [])
      .map(({ organisation }) => organisation)
      .filter((candidate) => candidate !== named),
  );

  return (named, countryCode) => {
    const candidates = listCandidates(named);
    if (candidates.length === 0) return undefined;
    // Unrelated companies share an acronym, so it must fit the country of each plant.
    const codes = isAcronym(named.name) ? [countryCode] : [...named.countryCodes];
    return selectUnambiguous(
      candidates.filter(({ countryCodes }) => codes.some((code) => countryCodes.has(code))),
    );
  };
}

/** GEM's entities come first. Several are unambiguous only if one holds all the others. */
function selectUnambiguous(candidates: readonly Organisation[]): Organisation | undefined {
  const entities = candidates.filter(({ isEntity }) => isEntity);
  const finalists = entities.length > 0 ? entities : candidates;
  return finalists.find((top) => finalists.every((other) => collectAncestors(other).has(top)));
}

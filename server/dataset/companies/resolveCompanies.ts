import type { Company } from '../../../domain/model/company';
import type { Stake } from '../../../domain/model/plant';
import type { Ownership } from '../read/ownership';
import type { UnitRecord } from '../read/record';
import { roundTo } from '../util/collections';
import { COMPANY_CORRECTIONS, type CompanyCorrection } from './corrections';
import { computeAttributions, traceGroups, type Attributions } from './groups';
import { Registry, type Organisation } from './registry';
import { resolveNames, type ResolvedUnit } from './resolveNames';
import { addTrackerLinks } from './trackerLinks';

/**
 * Returns the owners of `records` and the companies above them. Rewrites each record's `owners` to
 * those companies' names, and its `parents` to their groups. docs/companies.md gives the rules.
 */
export function resolveCompanies(
  records: readonly UnitRecord[],
  ownership: Ownership = { entities: [], links: [] },
): Company[] {
  const registry = new Registry(ownership);
  for (const correction of COMPANY_CORRECTIONS) applyCorrection(registry, correction);
  const units = resolveNames(records, registry, COMPANY_CORRECTIONS).map((unit) =>
    unit.owners.length > 0 ? unit : { ...unit, owners: unit.parents },
  );
  addTrackerLinks(units);
  // Applied again, because a correction also overrides the tracker's links.
  for (const correction of COMPANY_CORRECTIONS) applyCorrection(registry, correction);

  const owners = new Set(units.flatMap((unit) => unit.owners.map(({ holder }) => holder)));
  const attributions = computeAttributions([...owners]);
  for (const unit of units) rewriteStakes(unit, attributions);
  return [...attributions].map(([{ name, aliases }, holders]) => ({
    name,
    aliases: [...aliases].filter((alias) => alias !== name).sort(),
    holders: holders.map(({ holder, ...share }) => ({ name: holder.name, ...share })),
  }));
}

function applyCorrection(registry: Registry, correction: CompanyCorrection): void {
  const { name, aliases = [], subsidiaries = [], holders, isGroupBoundary = false } = correction;

  function setHolders(company: Organisation, sharePctByName: Record<string, number>): void {
    company.isEntity = true;
    company.isParent = false;
    company.shareholdings = Object.entries(sharePctByName).map(([holderName, sharePct]) => ({
      holder: registry.getOrCreate(holderName),
      sharePct,
    }));
  }

  const organisation = registry.getOrCreate(name);
  organisation.name = name;
  organisation.isEntity = true;
  organisation.isGroupBoundary = isGroupBoundary;
  for (const alias of aliases) organisation.aliases.add(alias);
  if (holders) setHolders(organisation, holders);
  // An alias can be a duplicate entity that other companies' links point to.
  for (const subsidiary of [...subsidiaries, ...aliases]) {
    setHolders(registry.getOrCreate(subsidiary), { [name]: 100 });
  }
}

function rewriteStakes({ record, owners }: ResolvedUnit, attributions: Attributions): void {
  const hasParents =
    record.parents.length > 0 || owners.some(({ holder }) => attributions.get(holder)?.length);
  const groups = hasParents ? traceGroups(owners, attributions) : [];
  record.owners = owners.map(({ holder, sharePct }) => createStake(holder, sharePct));
  record.parents = groups.map(({ holder, sharePct, isAssumed }) =>
    createStake(holder, isAssumed ? null : sharePct),
  );
}

function createStake({ name }: Organisation, sharePct: number | null): Stake {
  return { name, sharePct: sharePct === null ? null : roundTo(sharePct, 1) };
}

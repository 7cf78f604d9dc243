import type { Ownership } from '../read/ownership';
import { groupBy } from '../util/collections';
import { computeNameKey, isInvestorName, isStateName } from './names';

export interface Shareholding {
  /** Null for a person, the free float or an unknown holder. */
  holder: Organisation | null;
  sharePct: number | null;
}

/** A company or public body while the build resolves it. */
export interface Organisation {
  name: string;
  /** GEM's short names and abbreviations for it. */
  shortNames: Set<string>;
  /** The other names that search finds it by. */
  aliases: Set<string>;
  /** Where it is registered or based, and where plants name it in full. */
  countryCodes: Set<string>;
  /** GEM's ownership data or the corrections list it, as opposed to only a plant's row. */
  isEntity: boolean;
  /** It joins a group only under a majority holder, and then counts there in full. */
  isParent: boolean;
  /** A state, a fund manager or a person's holding company. Groups stop below it. */
  isGroupBoundary: boolean;
  shareholdings: Shareholding[];
}

/** Organisations by GEM entity id and by full name. Entities with one full name are one. */
export class Registry {
  private readonly organisationsByKey = new Map<string, Organisation>();
  private readonly organisationsBySpelling = new Map<string, Organisation>();
  private readonly organisationsById = new Map<string, Organisation>();

  constructor({ entities, links }: Ownership) {
    for (const entity of entities) {
      const organisation = this.getOrCreate(entity.fullName);
      this.organisationsById.set(entity.id, organisation);
      organisation.isEntity = true;
      organisation.isParent ||= entity.isParent;
      organisation.isGroupBoundary ||= entity.isState;
      for (const code of entity.countryCodes) organisation.countryCodes.add(code);
      if (entity.shortName) organisation.shortNames.add(entity.shortName);
      if (!entity.abbreviation) continue;
      organisation.shortNames.add(entity.abbreviation);
      organisation.aliases.add(entity.abbreviation);
    }
    for (const [entityId, entityLinks] of groupBy(links, (link) => link.entityId)) {
      const organisation = this.findById(entityId);
      // Duplicate entities repeat their holders, so only the first one's links count.
      if (!organisation || organisation.shareholdings.length > 0) continue;
      organisation.shareholdings = entityLinks
        .map(({ holderId, sharePct }) => ({ holder: this.findById(holderId), sharePct }))
        .filter(({ holder }) => holder !== organisation);
    }
  }

  listAll(): Organisation[] {
    return [...this.organisationsByKey.values()];
  }

  findById(entityId: string | null): Organisation | null {
    return this.organisationsById.get(entityId?.toUpperCase() ?? '') ?? null;
  }

  getOrCreate(name: string): Organisation {
    const cached = this.organisationsBySpelling.get(name);
    if (cached) return cached;
    const key = computeNameKey(name);
    const organisation = this.organisationsByKey.get(key) ?? createOrganisation(name);
    this.organisationsByKey.set(key, organisation);
    this.organisationsBySpelling.set(name, organisation);
    return organisation;
  }
}

function createOrganisation(name: string): Organisation {
  return {
    name,
    shortNames: new Set(),
    aliases: new Set(),
    countryCodes: new Set(),
    isEntity: false,
    isParent: false,
    isGroupBoundary: isStateName(name) || isInvestorName(name),
    shareholdings: [],
  };
}

/** `organisation` and everything that holds it, directly or through others. */
export function collectAncestors(organisation: Organisation): Set<Organisation> {
  const ancestors = new Set([organisation]);
  for (const { shareholdings } of ancestors) {
    for (const { holder } of shareholdings) if (holder) ancestors.add(holder);
  }
  return ancestors;
}

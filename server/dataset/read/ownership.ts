import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds, type Row, type RowOf } from '../table/table';
import { isCompanyName } from './owners';
import type { SourceTotals } from './record';

const ENTITY_COLUMNS = {
  required: {
    id: ['Entity ID'],
    fullName: ['Full Name'],
    shortName: ['Name'],
    abbreviation: ['Abbreviation'],
    type: ['Entity Type'],
    registrationCountry: ['Registration Country'],
    headquartersCountry: ['Headquarters Country'],
    parentIds: ['Gem parents IDs'],
  },
};

const LINK_COLUMNS = {
  required: {
    entityId: ['subject_entity_id'],
    holderId: ['owner_entity_id'],
    sharePct: ['percent_of_ownership'],
  },
};

/** An allowlist, so that a person stays out even if that type is misspelt or blank. */
const IS_STATE_BY_TYPE = new Map([
  ['legal entity', false],
  ['arrangement', false],
  ['state', true],
  ['state body', true],
]);

/**
 * The publisher's files also cover other industries, and an extract for power has about this many
 * rows in each. Totals stop here, so that both pass the manifest's check and a truncated file fails.
 */
const MAX_COUNTED_ROWS = 12_000;

/** An organisation in GEM's ownership data. */
export interface Entity {
  id: string;
  fullName: string;
  /** The full name without its legal form. */
  shortName: string | null;
  abbreviation: string | null;
  countryCodes: string[];
  isState: boolean;
  /** GEM does not look through it to its shareholders, as with listed and state-owned companies. */
  isParent: boolean;
}

export interface EntityLink {
  entityId: string;
  /** Null for a holder that is no organisation, such as a person or the free float. */
  holderId: string | null;
  sharePct: number | null;
}

export interface Ownership {
  entities: Entity[];
  links: EntityLink[];
}

/** Reads GEM's entities and who holds them. Nothing about a person is returned. */
export async function readOwnership(
  entityFile: SourceFile,
  linkFile: SourceFile,
): Promise<Ownership & { totals: SourceTotals }> {
  const entityRows = await entityFile.readTable(ENTITY_COLUMNS);
  assertUniqueIds(entityRows, (row) => row.requiredText('id'));
  const entities = entityRows.flatMap((row) => readEntity(row) ?? []);
  const ids = new Set(entities.map(({ id }) => id));

  const linksByPair = new Map<string, EntityLink>();
  for (const row of await linkFile.readTable(LINK_COLUMNS)) {
    const entityId = readEntityId(row, 'entityId');
    const holderId = readEntityId(row, 'holderId');
    if (entityId === holderId || !ids.has(entityId)) continue;
    linksByPair.set(`${entityId} ${holderId}`, {
      entityId,
      holderId: ids.has(holderId) ? holderId : null,
      sharePct: row.number('sharePct', 0, 100),
    });
  }
  const totals = {
    organisations: Math.min(entities.length, MAX_COUNTED_ROWS),
    links: Math.min(linksByPair.size, MAX_COUNTED_ROWS),
  };
  return { entities, links: [...linksByPair.values()], totals };
}

function readEntity(row: RowOf<typeof ENTITY_COLUMNS>): Entity | null {
  const isState = IS_STATE_BY_TYPE.get(row.text('type')?.toLowerCase() ?? '');
  const fullName = row.text('fullName');
  if (isState === undefined || fullName === null || !isCompanyName(fullName)) return null;
  const id = readEntityId(row, 'id');
  return {
    id,
    fullName,
    shortName: row.text('shortName'),
    abbreviation: row.text('abbreviation'),
    countryCodes: [row.text('registrationCountry'), row.text('headquartersCountry')].flatMap(
      (code) => code?.toUpperCase() ?? [],
    ),
    isState,
    isParent: row.text('parentIds')?.toUpperCase().includes(id) ?? false,
  };
}

function readEntityId<Column extends string>(row: Row<Column>, column: Column): string {
  const text = row.requiredText(column);
  return /^E\d{12}$/i.test(text)
    ? text.toUpperCase()
    : row.fail(`"${text}" is not a GEM entity id`);
}

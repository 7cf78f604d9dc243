import type { Dataset } from '../../../domain/dataset/dataset';
import type { LinkError } from '../shared/navigation/routes';
import { defineObject } from './fields';
import { LINK_TABLE, type LinkDefinition, type LinkName, type LinkParams } from './linkTable';
import { joinPath, splitPath } from './pathSyntax';

export const MAX_PATH_LENGTH = 4000;

/** A screen with all that it needs to show one view. */
export type LinkTarget = { [Name in LinkName]: { name: Name; params: LinkParams[Name] } }[LinkName];

export interface ParsedPath {
  /** Has only the valid query values. Null if the path names no screen that can be shown. */
  target: LinkTarget | null;
  errors: LinkError[];
}

const LINK_NAMES = Object.keys(LINK_TABLE) as LinkName[];

export function isLinkName(name: string): name is LinkName {
  return LINK_NAMES.some((linkName) => linkName === name);
}

function getDefinition(name: LinkName): LinkDefinition<object> {
  return LINK_TABLE[name] as LinkDefinition<object>;
}

function parsePattern(name: LinkName): { root: string; keys: string[]; requiredCount: number } {
  const [root, ...placeholders] = LINK_TABLE[name].path.split('/');
  return {
    root,
    keys: placeholders.map((placeholder) => placeholder.replace(/[:?]/g, '')),
    requiredCount: placeholders.filter((placeholder) => !placeholder.endsWith('?')).length,
  };
}

function findLinkName([firstSegment, ...values]: string[]): LinkName | undefined {
  return LINK_NAMES.find((name) => {
    const { root, keys, requiredCount } = parsePattern(name);
    return root === firstSegment && values.length >= requiredCount && values.length <= keys.length;
  });
}

/** Such as "plant/coal-103216" or "map?fuels=coal&year=2012". */
export function formatPath({ name, params }: LinkTarget): string {
  const { fields, defaults } = getDefinition(name);
  const { root, keys } = parsePattern(name);
  const texts = new Map(defineObject(fields, defaults).format(params ?? {}));
  return joinPath({
    segments: [root, ...keys.flatMap((key) => texts.get(key) ?? [])],
    query: [...texts].filter(([key]) => !keys.includes(key)),
  });
}

/** Parses an untrusted `path`, and checks its ids and names against `dataset`. */
export function parsePath(dataset: Dataset, path: string): ParsedPath {
  if (path.length > MAX_PATH_LENGTH) return { target: null, errors: [{ kind: 'tooLong' }] };
  const parts = splitPath(path);
  if (!parts) return { target: null, errors: [{ kind: 'malformed' }] };
  const { segments, query } = parts;
  const name = findLinkName(segments);
  if (!name) return { target: null, errors: [{ kind: 'unknownScreen', subject: path }] };

  const { fields, defaults, isConsistent } = getDefinition(name);
  const paramsField = defineObject(fields, defaults);
  const segmentKeys = parsePattern(name).keys;
  const errors: LinkError[] = [];

  // Segments identify the screen, so an invalid one leaves no target.
  const texts = new Map(segments.slice(1).map((text, index) => [segmentKeys[index], text]));
  paramsField.parse({ texts, dataset, errors });
  if (errors.length > 0) return { target: null, errors };

  for (const [key, text] of query) {
    const isQueryKey = paramsField.keys.includes(key) && !segmentKeys.includes(key);
    if (!isQueryKey) errors.push({ kind: 'invalidValue', subject: `${key}=${text}` });
    else if (texts.has(key)) errors.push({ kind: 'conflict' });
    else texts.set(key, text);
  }
  const params = paramsField.parse({ texts, dataset, errors }) ?? defaults ?? {};
  if (isConsistent && !isConsistent(params)) {
    return { target: null, errors: [...errors, { kind: 'conflict' }] };
  }
  return { target: { name, params } as LinkTarget, errors };
}

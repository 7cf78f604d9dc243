/** A link after its scheme, percent-decoded. */
export interface PathParts {
  segments: string[];
  query: [key: string, text: string][];
}

/** The part of `url` after `linkPrefix`. Null if `url` has another prefix or names no screen. */
export function extractPath(url: string, linkPrefix: string): string | null {
  const origin = linkPrefix.replace(/\/+$/, '');
  if (!url.toLowerCase().startsWith(origin)) return null;
  return url.slice(origin.length).replace(/\/+/g, '/').replace(/^\//, '') || null;
}

/** Null if `path` has invalid percent-encoding or a lone surrogate. */
export function splitPath(path: string): PathParts | null {
  const [pathname, search] = splitOnce(splitOnce(path, '#')[0], '?');
  try {
    // Throws for a lone surrogate, which `joinPath` could not encode again.
    encodeURI(path);
    return {
      segments: pathname.split('/').filter(Boolean).map(decodeURIComponent),
      query: search
        .split('&')
        .filter(Boolean)
        .map((pair) => splitOnce(pair.replaceAll('+', ' '), '='))
        .map(([key, text]) => [decodeURIComponent(key), decodeURIComponent(text)]),
    };
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

export function joinPath({ segments, query }: PathParts): string {
  const pathname = segments.map(encodeText).join('/');
  const search = query.map(([key, text]) => `${key}=${encodeText(text)}`).join('&');
  return search === '' ? pathname : `${pathname}?${search}`;
}

function splitOnce(text: string, separator: string): [before: string, after: string] {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** Keeps commas and colons readable, and escapes the punctuation at which chat apps end a link. */
function encodeText(text: string): string {
  return encodeURIComponent(text)
    .replace(/%2C|%3A/g, decodeURIComponent)
    .replace(/[!'()*]|[.,:]$/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
}

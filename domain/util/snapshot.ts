const TYPED_ARRAYS = { Uint8Array, Uint16Array, Uint32Array, Int32Array, Float64Array };

type TypedArrayName = keyof typeof TYPED_ARRAYS;

/** Such text is read without UTF-8 decoding. A shorter run is faster to parse than to slice. */
const LONG_ASCII_RUN = /([\t\n -~]{64,})/;

/** A value of JSON data and typed arrays, split so that Hermes has to parse little of it. */
export interface Snapshot {
  /** Every typed array, each aligned to its element size. */
  bytes: Uint8Array;
  /** Every long run of ASCII in a string, concatenated. */
  text: string;
  /** The `Tree`. */
  json: string;
}

type Path = (string | number)[];

interface Tree {
  /** The value, with null for each part that is in `bytes` or `text`. */
  root: unknown;
  arrays: { path: Path; type: TypedArrayName; byteOffset: number; length: number }[];
  /** A piece is literal text, or the length of the next run in `text`. */
  strings: [path: Path, pieces: (string | number)[]][];
  byteLength: number;
  textLength: number;
}

export function encodeSnapshot(value: object): Snapshot {
  const tree: Tree = { root: null, arrays: [], strings: [], byteLength: 0, textLength: 0 };
  const arrayBytes: Uint8Array[] = [];
  const asciiRuns: string[] = [];

  function extractArray(view: ArrayBufferView, path: Path): null {
    const type = view.constructor.name as TypedArrayName;
    if (!(type in TYPED_ARRAYS)) throw new Error(`${path.join('.')} is an unsupported ${type}`);
    const elementSize = TYPED_ARRAYS[type].BYTES_PER_ELEMENT;
    const byteOffset = Math.ceil(tree.byteLength / elementSize) * elementSize;
    tree.arrays.push({ path, type, byteOffset, length: view.byteLength / elementSize });
    tree.byteLength = byteOffset + view.byteLength;
    arrayBytes.push(new Uint8Array(view.buffer, view.byteOffset, view.byteLength));
    return null;
  }

  function extractRun(run: string): number {
    asciiRuns.push(run);
    tree.textLength += run.length;
    return run.length;
  }

  function extractString(text: string, path: Path): string | null {
    // `split` puts the captured runs at the odd indexes.
    const parts = text.split(LONG_ASCII_RUN);
    if (parts.length === 1) return text;
    const pieces = parts.map((part, index) => (index % 2 === 1 ? extractRun(part) : part));
    tree.strings.push([path, pieces.filter((piece) => piece !== '')]);
    return null;
  }

  function extractParts(node: unknown, path: Path): unknown {
    if (typeof node === 'string') return extractString(node, path);
    if (typeof node !== 'object' || node === null) return node;
    if (ArrayBuffer.isView(node)) return extractArray(node, path);
    const extractChild = (child: unknown, key: string | number): unknown =>
      typeof child === 'number' ? child : extractParts(child, path.concat(key));
    return Array.isArray(node)
      ? node.map(extractChild)
      : Object.fromEntries(
          Object.entries(node).map(([key, child]) => [key, extractChild(child, key)]),
        );
  }

  tree.root = extractParts(value, []);
  const bytes = new Uint8Array(tree.byteLength);
  tree.arrays.forEach(({ byteOffset }, index) => bytes.set(arrayBytes[index], byteOffset));
  return { bytes, text: asciiRuns.join(''), json: JSON.stringify(tree) };
}

/** The result's typed arrays are views of `bytes`. Throws if any part is truncated. */
export function decodeSnapshot({ bytes, text, json }: Snapshot): unknown {
  const { root, arrays, strings, byteLength, textLength } = JSON.parse(json) as Tree;
  if (bytes.length !== byteLength || text.length !== textLength) {
    throw new Error(
      `The snapshot has ${bytes.length} bytes and ${text.length} characters, ` +
        `expected ${byteLength} and ${textLength}`,
    );
  }
  const buffer = bytes.buffer as ArrayBuffer;
  arrays.forEach(({ path, type, byteOffset, length }) =>
    setValue(root, path, new TYPED_ARRAYS[type](buffer, bytes.byteOffset + byteOffset, length)),
  );
  let textOffset = 0;
  function readPiece(piece: string | number): string {
    if (typeof piece === 'string') return piece;
    textOffset += piece;
    return text.slice(textOffset - piece, textOffset);
  }
  strings.forEach(([path, pieces]) => {
    // `join` would copy a single piece again.
    const value = pieces.length === 1 ? readPiece(pieces[0]) : pieces.map(readPiece).join('');
    setValue(root, path, value);
  });
  return root;
}

function setValue(root: unknown, path: Path, value: unknown): void {
  let parent = root as Record<string, unknown>;
  const lastIndex = path.length - 1;
  for (let index = 0; index < lastIndex; index++) parent = parent[path[index]] as typeof parent;
  parent[path[lastIndex]] = value;
}

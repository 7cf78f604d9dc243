const TYPED_ARRAYS = { Uint8Array, Uint16Array, Uint32Array, Int32Array, Float64Array };

type TypedArrayName = keyof typeof TYPED_ARRAYS;

/** Such text is read without UTF-8 decoding. A shorter run is faster to parse than to slice. */
const LONG_ASCII_RUN = /([\t\n -~]{64,})/;

/** A value of JSON data and typed arrays, split so that Hermes has to parse little of it. */
export interface Snapshot {
  /** Every typed array, each aligned to its element size. */
  bytes: Uint8Array;
  /** Every long run of ASCII in an array of strings, concatenated. */
  text: string;
  /** The `Tree`. */
  json: string;
}

type Path = (string | number)[];

/** Literal text, or the length of the next run in the snapshot's `text`. */
type Piece = string | number;

interface Tree {
  /** The value, with null for each part that is in `bytes` or `text`. */
  root: unknown;
  arrays: { path: Path; type: TypedArrayName; byteOffset: number; length: number }[];
  stringArrays: { path: Path; items: (Piece | Piece[])[] }[];
  byteLength: number;
  textLength: number;
}

export function encodeSnapshot(value: object): Snapshot {
  const tree: Tree = { root: null, arrays: [], stringArrays: [], byteLength: 0, textLength: 0 };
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

  function extractPieces(text: string): Piece | Piece[] {
    // `split` puts the captured runs at the odd indexes.
    const pieces = text
      .split(LONG_ASCII_RUN)
      .map((part, index) => (index % 2 === 1 ? extractRun(part) : part))
      .filter((piece) => piece !== '');
    return pieces.length === 1 ? pieces[0] : pieces;
  }

  function extractStringArray(texts: string[], path: Path): null {
    tree.stringArrays.push({ path, items: texts.map(extractPieces) });
    return null;
  }

  function extractParts(node: unknown, path: Path): unknown {
    if (isLongStringArray(node)) return extractStringArray(node, path);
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

function isLongStringArray(node: unknown): node is string[] {
  return (
    Array.isArray(node) &&
    node.every((item) => typeof item === 'string') &&
    node.some((text) => LONG_ASCII_RUN.test(text))
  );
}

/** The result's typed arrays are views of `bytes`. Throws if any part is truncated. */
export function decodeSnapshot({ bytes, text, json }: Snapshot): unknown {
  const { root, arrays, stringArrays, byteLength, textLength } = JSON.parse(json) as Tree;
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
  function readPiece(piece: Piece): string {
    if (typeof piece === 'string') return piece;
    textOffset += piece;
    return text.slice(textOffset - piece, textOffset);
  }
  const readString = (item: Piece | Piece[]): string =>
    Array.isArray(item) ? item.map(readPiece).join('') : readPiece(item);
  stringArrays.forEach(({ path, items }) => setValue(root, path, items.map(readString)));
  return root;
}

function setValue(root: unknown, path: Path, value: unknown): void {
  let parent = root as Record<string, unknown>;
  const lastIndex = path.length - 1;
  for (let index = 0; index < lastIndex; index++) parent = parent[path[index]] as typeof parent;
  parent[path[lastIndex]] = value;
}

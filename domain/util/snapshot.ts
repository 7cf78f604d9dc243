const TYPED_ARRAYS = { Uint8Array, Uint16Array, Uint32Array, Int32Array, Float64Array };

type TypedArrayName = keyof typeof TYPED_ARRAYS;

/** A shorter string parses faster than its entry in the `Tree` would. */
const MIN_EXTRACTED_LENGTH = 256;

/** Hermes stores such text in one byte a character, and no file encoding can change it. */
const PLAIN_ASCII = /^[\t\n -~]*$/;

/** A value of JSON data and typed arrays, split so that Hermes has to parse little of it. */
export interface Snapshot {
  /** Every typed array, each aligned to its element size. */
  bytes: Uint8Array;
  /** Every long ASCII string, concatenated. */
  text: string;
  /** The `Tree`. */
  json: string;
}

type Path = (string | number)[];

interface Tree {
  /** The value, with null for each part that is in `bytes` or `text`. */
  root: unknown;
  arrays: { path: Path; type: TypedArrayName; byteOffset: number; length: number }[];
  strings: { path: Path; start: number; end: number }[];
  byteLength: number;
  textLength: number;
}

export function encodeSnapshot(value: object): Snapshot {
  const tree: Tree = { root: null, arrays: [], strings: [], byteLength: 0, textLength: 0 };
  const arrayBytes: Uint8Array[] = [];
  const strings: string[] = [];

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

  function extractString(text: string, path: Path): null {
    tree.strings.push({ path, start: tree.textLength, end: tree.textLength + text.length });
    tree.textLength += text.length;
    strings.push(text);
    return null;
  }

  function extractParts(node: unknown, path: Path): unknown {
    if (typeof node === 'string' && node.length >= MIN_EXTRACTED_LENGTH && PLAIN_ASCII.test(node)) {
      return extractString(node, path);
    }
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
  return { bytes, text: strings.join(''), json: JSON.stringify(tree) };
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
  strings.forEach(({ path, start, end }) => setValue(root, path, text.slice(start, end)));
  return root;
}

function setValue(root: unknown, path: Path, value: unknown): void {
  let parent = root as Record<string, unknown>;
  const lastIndex = path.length - 1;
  for (let index = 0; index < lastIndex; index++) parent = parent[path[index]] as typeof parent;
  parent[path[lastIndex]] = value;
}

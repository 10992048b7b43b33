/**
 * An inverted index in flat arrays. Terms are numbered alphabetically, so a prefix is a range of
 * them. Generic foods and then products are numbered best first, so that the first matches of any
 * query are its best ones.
 */
export type SearchIndex = ReturnType<typeof loadIndex>;

type Bytes = Uint8Array<ArrayBufferLike>;
interface ArrayKind<Values> {
  new (buffer: ArrayBufferLike, offset: number, length: number): Values;
  BYTES_PER_ELEMENT: number;
}

export function loadIndex(bytesOf: (part: string) => Bytes | undefined) {
  const part = <Values>(name: string, Kind: ArrayKind<Values>) => {
    const bytes = bytesOf(name);
    if (!bytes) throw new Error(`its search index lacks ${name}`);
    return new Kind(bytes.buffer, bytes.byteOffset, bytes.length / Kind.BYTES_PER_ELEMENT);
  };
  return {
    /** The terms in UTF-8, one a line. */
    spellings: part<Uint8Array>('spellings', Uint8Array),
    /** By term: its singular, under which foods are listed. */
    singulars: part<Uint32Array>('singulars', Uint32Array),
    familiarity: part<Float32Array>('familiarity', Float32Array),
    /** By term: 1 if it is in the name of a generic food, and so is spelt right. */
    everyday: part<Uint8Array>('everyday', Uint8Array),
    /** By term: where its foods start in `postings`. */
    postingStarts: part<Uint32Array>('postingStarts', Uint32Array),
    postings: part<Uint32Array>('postings', Uint32Array),
    /** By food: where its words start in `words`. */
    wordStarts: part<Uint32Array>('wordStarts', Uint32Array),
    words: part<Uint32Array>('words', Uint32Array),
    standings: part<Float32Array>('standings', Float32Array),
    /** Kcal per 100 of the products, which follow the generic foods. */
    productKcals: part<Int16Array>('productKcals', Int16Array),
    /** By food: its row in the catalogue file. */
    rows: part<Float64Array>('rows', Float64Array),
  };
}

export const firstProductIn = ({ rows, productKcals }: SearchIndex) =>
  rows.length - productKcals.length;

// An entry of `words` is a term and its role in that food's name.
export const wordOf = (term: number, role: number) => term * 16 + role;
export const termOf = (word: number) => word >>> 4;
export const roleOf = (word: number) => word & 15;

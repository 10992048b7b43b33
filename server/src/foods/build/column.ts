/** A list of numbers that grows, outside the garbage collector's heap. */
export class Column<Values extends Uint32Array | Float64Array | Float32Array | Int16Array> {
  length = 0;
  private store: Values;

  constructor(private readonly Kind: new (length: number) => Values) {
    this.store = new Kind(1024);
  }

  push(value: number): void {
    if (this.length === this.store.length) {
      const larger = new this.Kind(Math.ceil(this.length * 1.5));
      larger.set(this.store);
      this.store = larger;
    }
    this.store[this.length++] = value;
  }

  at(index: number): number {
    return this.store[index] ?? 0;
  }

  set(index: number, value: number): void {
    this.store[index] = value;
  }

  pick(indexes: Uint32Array): Values {
    const picked = new this.Kind(indexes.length);
    indexes.forEach((index, at) => (picked[at] = this.at(index)));
    return picked;
  }

  values(): Values {
    return this.store.subarray(0, this.length) as Values;
  }
}

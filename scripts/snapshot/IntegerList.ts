type IntegerArray = Uint8Array | Uint32Array;

const INITIAL_CAPACITY = 256;

/** A growing typed array. Millions of numbers in plain arrays would take several times the memory. */
export class IntegerList<Values extends IntegerArray> {
  /** Valid up to `length`, and replaced when the list grows. */
  values: Values;
  length = 0;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(2 * this.length);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  toArray(): Values {
    return this.values.slice(0, this.length) as Values;
  }
}

/** A seeded pseudorandom number generator (Marsaglia's xorshift32). */
export class Random {
  private readonly state = new Int32Array(1);

  constructor(seed: number) {
    // The multiplication separates adjacent seeds. The state must not be 0.
    this.state[0] = Math.imul(seed + 1, 0x9e3779b1) || 1;
  }

  /** Returns a number in the open interval (0, 1). */
  sampleFloat(): number {
    let bits = this.state[0];
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    this.state[0] = bits;
    return (Math.imul(bits, 0x2545f491) >>> 0) / 2 ** 32;
  }

  /** Returns an integer from 0 to `count` - 1. */
  sampleIndex(count: number): number {
    return Math.floor(this.sampleFloat() * count);
  }

  /** Returns an integer from 1 to `maxCount`. */
  sampleCount(maxCount: number): number {
    return 1 + this.sampleIndex(maxCount);
  }

  sampleBoolean(probability: number): boolean {
    return this.sampleFloat() < probability;
  }

  sampleItem<Item>(items: readonly Item[]): Item {
    return items[this.sampleIndex(items.length)];
  }

  /** Returns a factor between 1 and 1 + `amplitude`. */
  sampleNoise(amplitude: number): number {
    return 1 + amplitude * this.sampleFloat();
  }
}

import { createHash } from "node:crypto";

/** A stream of pseudorandom values that depends on `seed` only. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  generateBytes(byteCount: number): Buffer {
    this.drawCount += 1;
    return createHash("shake128", { outputLength: byteCount })
      .update(`${this.seed}.${this.drawCount}`)
      .digest();
  }

  /** Both bounds are inclusive. */
  generateInteger(minValue: number, maxValue: number): number {
    return minValue + (this.generateBytes(4).readUInt32BE() % (maxValue - minValue + 1));
  }

  generateBoolean(truePercent = 50): boolean {
    return this.generateInteger(1, 100) <= truePercent;
  }

  generateUuid(): string {
    return this.generateBytes(15)
      .toString("hex")
      .replace(/(.{8})(.{4})(.{3})(.{3})/, "$1-$2-4$3-8$4-");
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.generateInteger(0, items.length - 1)] : undefined;
  }

  /** Returns a key of `choices`, with a probability proportional to its integer `weight`. */
  pickWeightedKey(choices: Record<string, { weight: number }>): string {
    return this.pickItem(
      Object.entries(choices).flatMap(([key, { weight }]) => Array(weight).fill(key)),
    );
  }
}

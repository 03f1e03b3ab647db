const SEED = 0x5eed1e55;

/** A deterministic value in [0, 1) for each pair of integers. */
export function hashToUnit(index: number, stream: number): number {
  let hash = Math.imul(index ^ SEED, 0x9e3779b1) + Math.imul(stream, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x21f0aaad);
  hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

/** Smooth noise in [-1, 1] that changes direction about once per unit of `position`. */
export function sampleNoise(position: number, stream: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  const blend = fraction * fraction * (3 - 2 * fraction);
  return 2 * ((1 - blend) * hashToUnit(index, stream) + blend * hashToUnit(index + 1, stream)) - 1;
}

/** A random sequence per day, so that a day's data does not depend on the scenario's length. */
export class DayRandom {
  private drawCount = 0;

  constructor(private readonly dayIndex: number) {}

  drawBetween(min: number, max: number): number {
    return min + (max - min) * hashToUnit(this.dayIndex, 100 + this.drawCount++);
  }

  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawBetween(min, max + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawBetween(0, 1) < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)]!;
  }
}

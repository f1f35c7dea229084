import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 1_000_000;

export interface Random {
  /** Returns a number from `minimum` to `maximum`. */
  getNumber(minimum: number, maximum: number): number;
  /** Returns true with the given probability, from 0 to 1. */
  getBoolean(probability: number): boolean;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const getFraction = (): number =>
    unsafeUniformIntDistribution(0, RESOLUTION - 1, generator) / RESOLUTION;
  return {
    getNumber: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getBoolean: probability => getFraction() < probability,
  };
}

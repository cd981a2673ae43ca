import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A repeatable `Math.random`. */
export const seededRandom = (seed: number): (() => number) => {
  const generator = xoroshiro128plus(seed);
  // Small seeds start out alike; a jump pulls them apart.
  generator.jump();
  return () => uniformFloat64(generator);
};

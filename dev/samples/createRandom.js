import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;

/** A seeded Lehmer generator: the same seed gives the same samples. */
export function createRandom(seed) {
  let state =
    (createHash('sha1').update(String(seed)).digest().readUInt32BE() %
      (MODULUS - 1)) +
    1;
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));

  return {
    next,
    between,
    chance: probability => next() < probability,
    pick: items => items[between(0, items.length - 1)],
    digits: count =>
      Array.from({ length: count }, () => between(0, 9)).join(''),
  };
}

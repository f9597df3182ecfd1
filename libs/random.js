/**
 * Returns a function that yields a repeatable sequence in [0, 1) for the integer `seed`.
 * It is a Weyl sequence passed through the MurmurHash3 finalizer, so adjacent seeds are unrelated.
 */
export function createRandom(seed) {
  let state = seed;
  return function getNextRandom() {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

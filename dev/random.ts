export interface Random {
  /** Both ends are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A Lehmer generator: the same `seed` gives the same data. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.imul(seed, 0x9e3779b1) >>> 0) % (modulus - 1)) + 1;
  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}

import type { Language } from '@/domain/profile';
import type { Store, Table } from '@/storage/store';

const ROWS_PER_INSERT = 500;

export interface Random {
  /** Both ends are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export interface SeedContext {
  store: Store;
  language: Language;
  today: string;
  /** Ascending, ending with `today`. */
  dates: string[];
  random: Random;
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

/** Inserts in bulk and skips the sync queue, which a sign-in fills with every row anyway. */
export function insertRows<T extends Table>(
  store: Store,
  table: T,
  rows: T['$inferInsert'][],
): void {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    store.database
      .insert<Table>(table)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
}

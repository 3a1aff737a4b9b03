export interface Random {
  /** Returns a number from `minimum` (inclusive) to `maximum` (exclusive). */
  getNumber(minimum: number, maximum: number): number;
  /** Returns an integer from `minimum` to `maximum`, both inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  generateUuid(): string;
}

/** Returns a deterministic generator (mulberry32) for the integer `seed`. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  function getNumber(minimum: number, maximum: number): number {
    return minimum + (getUint32() / 2 ** 32) * (maximum - minimum);
  }

  return {
    getNumber,
    getInteger: (minimum, maximum) => Math.floor(getNumber(minimum, maximum + 1)),
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem(items) {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) {
        throw new RangeError("items must not be empty");
      }
      return item;
    },
    generateUuid: () =>
      Array.from({ length: 4 }, () => getUint32().toString(16).padStart(8, "0"))
        .join("")
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, "$1-$2-4$3-a$4-$5"),
  };
}

import { incrementCount } from '../journal.ts';

/** Describes each key whose value differs between the two maps, or that only one of them has. */
export function listDifferences<Value extends string | number>(
  subject: string,
  expected: Map<string, Value>,
  actual: Map<string, Value>,
): string[] {
  return [...new Set([...expected.keys(), ...actual.keys()])]
    .filter((key) => expected.get(key) !== actual.get(key))
    .map(
      (key) =>
        `${subject} ${key}: expected ${expected.get(key) ?? 'none'}, found ${actual.get(key) ?? 'none'}`,
    );
}

/** Sums the amounts of each key, and omits the keys whose sum is zero. */
export function sumByKey(entries: [key: string, amount: number][]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [key, amount] of entries) incrementCount(sums, key, amount);
  return new Map([...sums].filter(([, sum]) => sum !== 0));
}

export function countKeys(keys: string[]): Map<string, number> {
  return sumByKey(keys.map((key) => [key, 1]));
}

export function sumValues(values: Iterable<number>): number {
  return [...values].reduce((total, value) => total + value, 0);
}

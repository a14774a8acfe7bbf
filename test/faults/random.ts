import { hash } from 'node:crypto';

/** A sequence of choices that depends only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return hash('sha256', `${seed} ${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    pickItem<Item>(items: readonly Item[]): Item {
      if (items.length === 0) throw new Error('items must not be empty');
      return items[drawInteger(0, items.length - 1)] as Item;
    },
    /** Picks up to `maxCount` of `items` without replacement. By default it shuffles all of them. */
    pickItems<Item>(items: readonly Item[], maxCount = items.length): Item[] {
      const remainingItems = [...items];
      return items
        .slice(0, maxCount)
        .flatMap(() => remainingItems.splice(drawInteger(0, remainingItems.length - 1), 1));
    },
  };
}

export type Random = ReturnType<typeof createRandom>;

import { z } from 'zod';

export const pageQuery = z.object({
  cursor: z.string().max(400).optional().describe('The `next` value of the previous page'),
  limit: z.coerce.number<number>().int().min(1).max(200).default(25),
});

export type PageQuery = z.output<typeof pageQuery>;

export function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().optional() });
}

import { expect, test } from 'vitest';
import { z } from 'zod';
import { compileSerializer } from '../../../apps/server/src/http/serialization.ts';

const serializeResponse = compileSerializer({
  method: 'GET',
  url: '/items',
  schema: z.object({ items: z.array(z.object({ id: z.string() })) }),
});

test('a response drops the fields that its schema does not declare', () => {
  const text = serializeResponse({ items: [{ id: 'a', passwordHash: 'secret' }], userId: 1 });

  expect(JSON.parse(text)).toEqual({ items: [{ id: 'a' }] });
});

test('a response that violates its schema is not serialized', () => {
  expect(() => serializeResponse({ items: [{ id: 1 }] })).toThrow('expected string');
});

import { type RawBuilder, sql } from 'kysely';

// pg serializes an array by escaping each element with regular expressions, which is slow for a batch.

export function buildTextArray(values: (string | number)[]): RawBuilder<string[]> {
  return sql`array(select json_array_elements_text(${JSON.stringify(values)}))`;
}

export function buildIntegerArray(values: number[]): RawBuilder<number[]> {
  return sql`${`{${values.join()}}`}::bigint[]`;
}

import { z } from 'zod';
import { generateHangul } from './values.ts';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Field {
  path: string[];
  /** The values at and just past the limits that the schema states, as JSON text. */
  boundaryValues: string[];
}

export function convertToJsonSchema(schema: z.ZodType): JsonSchema {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

export function listBranches(schema: JsonSchema): JsonSchema[] {
  return (schema.oneOf ?? schema.anyOf)?.flatMap(listBranches) ?? [schema];
}

function listProperties(schema: JsonSchema) {
  return Object.entries(schema.properties ?? {}) as [string, JsonSchema][];
}

function listBoundaryValues(schema: JsonSchema): unknown[] {
  const { minimum, maximum, maxLength } = schema;
  const values: unknown[] = [...(schema.enum ?? [])];
  if (minimum !== undefined) values.push(minimum - 1, minimum);
  if (maximum !== undefined) values.push(maximum, maximum + 1);
  if (maxLength !== undefined)
    values.push(generateHangul(maxLength), generateHangul(maxLength + 1));
  return values;
}

function listChildren(schema: JsonSchema, sample: unknown): [string, JsonSchema][] {
  if (schema.items) return [['0', schema.items as JsonSchema]];
  if (!schema.propertyNames) return listProperties(schema);
  return Object.keys(sample ?? {}).map((name) => [name, schema.additionalProperties as JsonSchema]);
}

/** Lists every field under `path`, optional ones included. `sample` supplies the keys of a record. */
export function listFields(schema: JsonSchema, sample: unknown, path: string[]): Field[] {
  return listBranches(schema)
    .flatMap((branch) => listChildren(branch, sample))
    .flatMap(([name, child]) => {
      const childPath = [...path, name];
      const boundaryValues = listBranches(child)
        .flatMap(listBoundaryValues)
        .map((value) => JSON.stringify(value));
      return [
        { path: childPath, boundaryValues },
        ...listFields(child, Object(sample)[name], childPath),
      ];
    });
}

/** Adapts `sample` to `schema`, which may be another branch of its union, by filling in what is required. */
export function adaptSample(schema: JsonSchema, sample: unknown, date: string): unknown {
  if (schema.const !== undefined) return schema.const;
  if (schema.properties) {
    const entries = listProperties(schema)
      .filter(([name]) => schema.required?.includes(name))
      .map(([name, child]) => [name, adaptSample(child, Object(sample)[name], date)]);
    return { ...Object(sample), ...Object.fromEntries(entries) };
  }
  if (sample !== undefined) return sample;
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'date') return date;
  if (schema.type === 'boolean') return true;
  return schema.type === 'string' ? '1' : 1;
}

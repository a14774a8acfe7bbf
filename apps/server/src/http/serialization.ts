import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops the fields that its schema does not declare. The type provider's own
 * serializer encodes, which zod cannot compile. Response schemas have no transforms, so parsing is
 * equivalent.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    // Compiling every route's schema in advance would slow the start.
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};

import { parseCustomerNo, parseMobilePhone, parsePhone } from '@city-gas/rules/identifiers';
import { languages } from '@city-gas/rules/languages';
import { regions } from '@city-gas/rules/regions';
import { parseOptionalText, parseRequiredText } from '@city-gas/rules/text';
import type { Verdict } from '@city-gas/rules/verdict';
import { z } from 'zod';

/**
 * Adapts a rule for `schema.transform()`. The rule's refusal reason becomes the API error code.
 * Transforms are one-way, so the resulting schema is for requests only.
 */
export function applyRule<Input, Output>(rule: (input: Input) => Verdict<string, Output>) {
  return (input: Input, context: z.RefinementCtx): Output => {
    const verdict = rule(input);
    if (verdict.ok) return verdict.value;
    context.addIssue({ code: 'custom', message: verdict.reason, params: verdict.values });
    return z.NEVER;
  };
}

export const customerNoInput = z
  .string()
  .transform(applyRule(parseCustomerNo))
  .describe('10 digits; spaces and hyphens are ignored');
export const mobilePhoneInput = z
  .string()
  .transform(applyRule(parseMobilePhone))
  .describe('A Korean mobile number');
export const phoneInput = z
  .string()
  .transform(applyRule(parsePhone))
  .describe('A Korean phone number');

export function createTextInput(maxLength: number) {
  return z
    .string()
    .transform(applyRule((input: string) => parseRequiredText(input, maxLength)))
    .meta({ minLength: 1, maxLength });
}

/** A missing, null or blank value is parsed as `null`. */
export function createOptionalTextInput(maxLength: number) {
  return z
    .string()
    .transform(applyRule((input: string) => parseOptionalText(input, maxLength)))
    .meta({ maxLength })
    .nullish()
    .transform((text) => text || null);
}

export const calendarDate = z.iso.date().regex(/^(19|20)/);
export const period = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);
export const yearInput = z.coerce.number<number>().int().min(1900).max(2099);
export const instant = z.iso.datetime({ offset: true });
export const region = z.enum(regions);
export const language = z.enum(languages);
export const contractId = z.string().describe('Tells apart the tenants of one customer number');
export const amountKrw = z.int32().nonnegative();
/** Incremented by every change to an item. See `checkDecision` in the rules package. */
export const version = z.int32().positive();

/** Lower case, as PostgreSQL returns it, so that it can be compared with a stored ID as a string. */
export const uuidInput = z.uuid().toLowerCase();

export const idParams = z.object({ id: uuidInput });
export const householdParams = z.object({ no: customerNoInput });
export const emptyResponse = z.object({});

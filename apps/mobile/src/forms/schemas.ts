import type { ErrorCode } from '@city-gas/contract/types';
import { parseOptionalText, parseRequiredText } from '@city-gas/rules/text';
import type { Verdict } from '@city-gas/rules/verdict';
import { mixed, type Schema } from 'yup';
import { describeRefusal } from '../api/errors';
import { i18n } from '../i18n/i18n';

/** Validates a field with a rule. */
export function createRuleSchema<Value>(
  rule: (value: Value) => Verdict<ErrorCode, unknown>,
): Schema {
  return mixed()
    .nullable()
    .test((value, context) => {
      const verdict = rule(value as Value);
      return (
        verdict.ok ||
        context.createError({
          message: () => describeRefusal(verdict.reason, verdict.values),
        })
      );
    });
}

export function createTextSchema(maxLength: number): Schema {
  return createRuleSchema((text: string) => parseRequiredText(text, maxLength));
}

export function createOptionalTextSchema(maxLength: number): Schema {
  return createRuleSchema((text: string) => parseOptionalText(text, maxLength));
}

/** For a choice whose default value is `null`. */
export const requiredChoiceSchema: Schema = mixed().required(() => i18n.t('chooseOne'));

/** For a checkbox that must be checked. */
export const requiredConsentSchema: Schema = mixed().oneOf([true], () => i18n.t('consentRequired'));

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { type AnyObjectSchema, object, type Schema } from 'yup';
import { describeError } from '../api/errors';
import type { SubmittedForm } from '../api/use-submit';
import { useDiscardConfirmation } from './use-discard-confirmation';

export type AppForm<Values extends FieldValues> = UseFormReturn<Values> & SubmittedForm;

interface FormOptions<Values extends FieldValues> {
  defaultValues: Values;
  /** Built with the functions of `schemas.ts`. */
  schemas: { [Name in keyof NoInfer<Values>]?: Schema };
  /** Set it to `false` for a form that is quick to retype, such as Sign in. */
  confirmsDiscard?: boolean;
}

/** The one way to hold a form's values. Leaving the screen with unsaved changes asks first. */
export function useAppForm<Values extends FieldValues>({
  defaultValues,
  schemas,
  confirmsDiscard = true,
}: FormOptions<Values>): AppForm<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    // `yupResolver` would add a second copy of yup to the bundle.
    resolver: standardSchemaResolver(
      object(schemas as Record<string, Schema>) as AnyObjectSchema,
      undefined,
      { raw: true },
    ),
  });

  const { isDirty } = form.formState;
  const allowRemoval = useDiscardConfirmation(confirmsDiscard && isDirty, form.reset);

  return {
    ...form,
    showFieldError(error) {
      if (!error.field || !(error.field in defaultValues)) return false;
      form.setError(
        error.field as Path<Values>,
        { type: error.code, message: describeError(error) },
        { shouldFocus: true },
      );
      return true;
    },
    markSaved() {
      form.reset(form.getValues());
      allowRemoval();
    },
  };
}

import type { RequestOf } from '@city-gas/contract/types';
import { Alert, Button, Stack } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Form } from 'react-admin';
import { type FieldValues, get, set } from 'react-hook-form';
import { isRefusal, type WriteKey } from '../api/client.ts';
import { isConflict, type MutationOptions, useApiMutation } from '../api/hooks.ts';
import { useErrorTranslator } from '../i18n/errors.ts';
import { useMessages } from '../i18n/messages.ts';
import { messages } from './messages.ts';

export interface ApiFormProps<Key extends WriteKey, Values extends FieldValues> extends Pick<
  MutationOptions<Key>,
  'successMessage' | 'onSuccess'
> {
  endpoint: Key;
  /** Read once, so a refetch changes neither what was typed nor the `version` that was seen. */
  defaultValues: Values;
  buildRequest: (values: Values) => RequestOf<Key>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Adds a Close button. Also called after a success or a conflict. */
  onClose?: () => void;
  /** react-admin inputs. A refusal is shown beside the input whose `source` is its `field`. */
  children?: ReactNode;
}

export function ApiForm<Key extends WriteKey, Values extends FieldValues>(
  props: ApiFormProps<Key, Values>,
) {
  const { endpoint, buildRequest, successMessage, onSuccess, onClose } = props;
  const t = useMessages(messages);
  const translateError = useErrorTranslator();
  const mutation = useApiMutation(endpoint, { successMessage, onSuccess, isErrorRendered: true });
  const [initialValues] = useState(props.defaultValues);
  const [formError, setFormError] = useState<string>();

  /** Resolves to the field errors, if there are any. */
  async function submitValues(values: FieldValues): Promise<FieldValues | undefined> {
    setFormError(undefined);
    try {
      await mutation.mutateAsync(buildRequest(values as Values));
      onClose?.();
    } catch (error) {
      if (isRefusal(error) && error.field && get(values, error.field) !== undefined) {
        const fieldErrors = {};
        set(fieldErrors, error.field, translateError(error));
        return fieldErrors;
      }
      if (isConflict(error)) onClose?.();
      else setFormError(translateError(error));
    }
    return undefined;
  }

  return (
    <Form record={initialValues} onSubmit={submitValues} noValidate disableInvalidFormNotification>
      {props.children}
      {formError && (
        <Alert severity="error" sx={{ mt: 1 }}>
          {formError}
        </Alert>
      )}
      <Stack
        direction="row"
        sx={{
          justifyContent: 'flex-end',
          gap: 1,
          position: 'sticky',
          bottom: 0,
          zIndex: 1,
          py: 2,
          bgcolor: 'background.paper',
        }}
      >
        {onClose && <Button onClick={onClose}>{t.close}</Button>}
        <Button
          type="submit"
          variant="contained"
          color={props.isDestructive ? 'error' : 'primary'}
          loading={mutation.isPending}
        >
          {props.submitLabel}
        </Button>
      </Stack>
    </Form>
  );
}

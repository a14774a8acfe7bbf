import type { ComponentProps } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../forms/field';
import { SubmitButton } from '../../forms/submit-button';
import type { Upload } from './uploads';

/** A `SubmitButton` that is disabled until the uploads in the field `name` have finished. */
export function UploadSubmitButton<Values extends FieldValues>({
  form,
  name,
  label,
  ...buttonProps
}: BoundFieldProps<Values> & ComponentProps<typeof SubmitButton>) {
  const { t } = useTranslation('files');
  const uploads: Upload[] = useWatch({ control: form.control, name });
  const isUploading = uploads.some((upload) => upload.result === null);
  return (
    <SubmitButton
      {...buttonProps}
      label={isUploading ? t('waitForUploads') : label}
      isDisabled={isUploading}
    />
  );
}

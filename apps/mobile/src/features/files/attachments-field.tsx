import { checkAttachmentCount, MAX_ATTACHMENT_COUNT } from '@city-gas/rules/requests';
import { useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../api/errors';
import { CameraButton } from '../../device/camera';
import type { LocalFile } from '../../device/pickers';
import { Field, useField } from '../../forms/field';
import type { AppForm } from '../../forms/use-app-form';
import { DocumentButton, GalleryButton } from './picker-buttons';
import { UploadList } from './upload-list';
import { createUpload, type Upload } from './uploads';

interface AttachmentsFieldProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: Path<Values>;
  hint: string;
}

/** Holds an `Upload[]` of images and PDFs. */
export function AttachmentsField<Values extends FieldValues>({
  form,
  name,
  hint,
}: AttachmentsFieldProps<Values>) {
  const { t } = useTranslation('files');
  const { value, onChange, status } = useField({ form, name });
  const [countError, setCountError] = useState<string>();
  const isFull = value.length >= MAX_ATTACHMENT_COUNT;

  function addFiles(files: LocalFile[]) {
    // `value` is stale here if an upload finished while the picker was open.
    const currentUploads: Upload[] = form.getValues(name);
    const uploads = [...currentUploads, ...files.map(createUpload)];
    const verdict = checkAttachmentCount(uploads);
    setCountError(verdict.ok ? undefined : describeRefusal(verdict.reason, verdict.values));
    onChange(uploads.slice(0, MAX_ATTACHMENT_COUNT));
  }

  return (
    <Field
      label={t('attachments')}
      hint={hint}
      {...status}
      error={status.error ?? (isFull ? countError : undefined)}
    >
      <UploadList uploads={value} onChange={onChange} />
      <CameraButton
        label={t('takePhoto')}
        hasMeterGuide={false}
        onCapture={(photo) => addFiles([photo])}
      />
      <GalleryButton isMultiple onPick={addFiles} />
      <DocumentButton onPick={addFiles} />
    </Field>
  );
}

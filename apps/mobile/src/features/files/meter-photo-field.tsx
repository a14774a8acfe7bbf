import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CameraButton } from '../../device/camera';
import type { LocalFile } from '../../device/pickers';
import { type BoundFieldProps, Field } from '../../forms/field';
import { GalleryButton } from './picker-buttons';
import { UploadList } from './upload-list';
import { createUpload, type Upload } from './uploads';

/** Holds an `Upload[]` of at most one photo. A new photo replaces the current one. */
export function MeterPhotoField<Values extends FieldValues>({
  form,
  name,
  hint,
}: Omit<BoundFieldProps<Values>, 'label'>) {
  const { t } = useTranslation('files');
  const { field, fieldState } = useController({ control: form.control, name });
  const uploads: Upload[] = field.value;

  function replacePhoto(photo: LocalFile | undefined) {
    if (photo) field.onChange([createUpload(photo)]);
  }

  return (
    <Field
      label={t('meterPhoto')}
      hint={hint ?? t('meterPhotoHint')}
      error={fieldState.error?.message}
    >
      <UploadList uploads={uploads} onChange={field.onChange} />
      <CameraButton
        label={t(uploads.length > 0 ? 'retakePhoto' : 'takePhoto')}
        hasMeterGuide
        onCapture={replacePhoto}
      />
      <GalleryButton isMultiple={false} onPick={([photo]) => replacePhoto(photo)} />
    </Field>
  );
}

import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CameraButton } from '../../device/camera';
import type { LocalFile } from '../../device/pickers';
import { type BoundFieldProps, Field, useField } from '../../forms/field';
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
  const { value, onChange, status } = useField({ form, name });
  const uploads: Upload[] = value;

  function replacePhoto(photo: LocalFile | undefined) {
    if (photo) onChange([createUpload(photo)]);
  }

  return (
    <Field label={t('meterPhoto')} hint={hint ?? t('meterPhotoHint')} {...status}>
      <UploadList uploads={uploads} onChange={onChange} />
      <CameraButton
        label={t(uploads.length > 0 ? 'retakePhoto' : 'takePhoto')}
        hasMeterGuide
        onCapture={replacePhoto}
      />
      <GalleryButton isMultiple={false} onPick={([photo]) => replacePhoto(photo)} />
    </Field>
  );
}

import { UploadRow } from './upload-row';
import type { Upload } from './uploads';

interface UploadListProps {
  uploads: Upload[];
  onChange: (uploads: Upload[]) => void;
}

/** Lists the files of a form, and sends them one at a time in that order. */
export function UploadList({ uploads, onChange }: UploadListProps) {
  const activeUpload = uploads.find((upload) => upload.result === null);
  return uploads.map((upload) => (
    <UploadRow
      key={upload.key}
      upload={upload}
      isActive={upload === activeUpload}
      onResultChange={(result) =>
        onChange(uploads.map((other) => (other === upload ? { ...upload, result } : other)))
      }
      onRemove={() => onChange(uploads.filter((other) => other !== upload))}
    />
  ));
}

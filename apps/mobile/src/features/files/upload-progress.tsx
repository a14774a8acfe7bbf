import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../api/use-api';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { uploadFile } from './upload-file';
import type { Upload, UploadResult } from './uploads';

interface UploadProgressProps {
  upload: Upload;
  onFinish: (result: UploadResult) => void;
}

/** Sends `upload` while it is mounted, so removing the file or leaving the screen cancels it. */
export function UploadProgress({ upload, onFinish }: UploadProgressProps) {
  const { t } = useTranslation('files');
  const colors = useColors();
  const api = useApi();
  const [fraction, setFraction] = useState(0);
  const percent = Math.round(fraction * 100);

  const startUpload = useEffectEvent((abortController: AbortController) =>
    uploadFile(upload, { api, abortController, onProgress: setFraction }),
  );
  const reportResult = useEffectEvent(onFinish);

  useEffect(() => {
    const abortController = new AbortController();
    let isMounted = true;
    void startUpload(abortController).then((result) => {
      if (isMounted) reportResult(result);
    });
    return () => {
      isMounted = false;
      abortController.abort();
    };
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={upload.file.name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption" color="textMuted">
        {t('uploading', { percent })}
      </Text>
      <View style={{ backgroundColor: colors.rule }}>
        <View
          style={{ height: spacing.tiny, width: `${percent}%`, backgroundColor: colors.text }}
        />
      </View>
    </View>
  );
}

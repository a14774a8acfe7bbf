import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { FieldError } from '../../forms/field';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, layout, Panel, useIsNarrow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, spacing } from '../../ui/theme';
import { UploadProgress } from './upload-progress';
import type { Upload } from './uploads';

interface UploadRowProps {
  upload: Upload;
  /** Whether it is this file's turn to be sent. */
  isActive: boolean;
  onResultChange: (result: Upload['result']) => void;
  onRemove: () => void;
}

function Thumbnail({ file }: Pick<Upload, 'file'>) {
  if (!file.isImage) return <Icon icon={FileText} />;
  return (
    <Image aria-hidden source={{ uri: file.uri }} resizeMethod="resize" style={styles.thumbnail} />
  );
}

export function UploadRow({ upload, isActive, onResultChange, onRemove }: UploadRowProps) {
  const { t } = useTranslation('files');
  const isNarrow = useIsNarrow();
  const { file, result } = upload;
  return (
    <Panel style={{ padding: spacing.medium }}>
      <View style={layout.row}>
        {!isNarrow && <Thumbnail file={file} />}
        <Column gap="tiny" style={layout.fill}>
          <Text variant="caption" isBold>
            {file.name}
          </Text>
          {isActive && <UploadProgress upload={upload} onFinish={onResultChange} />}
          {!isActive && !result && <Badge tone="warning" label={t('waiting')} />}
          {result?.state === 'uploaded' && <Badge tone="success" label={t('uploaded')} />}
        </Column>
        <IconButton icon={X} label={t('remove', { name: file.name })} onPress={onRemove} />
      </View>
      {result?.state === 'failed' && <FieldError message={result.message} />}
      {result?.state === 'failed' && result.canRetry && (
        <Button variant="secondary" label={t('uploadAgain')} onPress={() => onResultChange(null)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radius.small },
});

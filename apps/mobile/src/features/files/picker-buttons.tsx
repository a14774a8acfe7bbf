import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  isPhotoAccessDenied,
  type LocalFile,
  pickDocuments,
  pickPhotos,
} from '../../device/pickers';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

interface PickerProps {
  onPick: (files: LocalFile[]) => void;
}

export function GalleryButton({ isMultiple, onPick }: PickerProps & { isMultiple: boolean }) {
  const { t } = useTranslation(['files', 'general']);
  const [failure, setFailure] = useState<'photosDenied' | 'pickFailed'>();

  async function openGallery() {
    setFailure(undefined);
    try {
      onPick(await pickPhotos(isMultiple));
    } catch {
      setFailure((await isPhotoAccessDenied()) ? 'photosDenied' : 'pickFailed');
    }
  }

  return (
    <>
      <Button variant="secondary" icon={Images} label={t('pickPhoto')} onPress={openGallery} />
      {failure && (
        <Banner tone="danger" message={t(failure)}>
          {failure === 'photosDenied' && (
            <Button
              variant="secondary"
              label={t('general:openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Banner>
      )}
    </>
  );
}

export function DocumentButton({ onPick }: PickerProps) {
  const { t } = useTranslation('files');
  const [hasFailed, setHasFailed] = useState(false);

  async function openDocumentPicker() {
    setHasFailed(false);
    await pickDocuments().then(onPick, () => setHasFailed(true));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('pickDocument')}
        onPress={openDocumentPicker}
      />
      {hasFailed && <Banner tone="danger" message={t('pickFailed')} />}
    </>
  );
}

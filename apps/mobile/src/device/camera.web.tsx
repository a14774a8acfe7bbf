import { CameraType, launchCameraAsync } from 'expo-image-picker';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import type { CameraButtonProps } from './camera';
import { describePhoto } from './pickers';

/** A browser hands over to the system's camera app, which needs no permission from the page. */
export function CameraButton({ label, onCapture }: CameraButtonProps) {
  const { t } = useTranslation('files');
  const [hasFailed, setHasFailed] = useState(false);

  async function openCamera() {
    setHasFailed(false);
    try {
      const { assets } = await launchCameraAsync({ cameraType: CameraType.back });
      if (assets?.[0]) onCapture(describePhoto(assets[0]));
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <Button variant="secondary" icon={CameraIcon} label={label} onPress={openCamera} />
      {hasFailed && <Banner tone="danger" message={t('camera.failed')} />}
    </>
  );
}

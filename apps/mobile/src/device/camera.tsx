import { File } from 'expo-file-system';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Modal, StyleSheet } from 'react-native';
import {
  Camera,
  type TorchMode,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { CameraLayout } from './camera-layout';
import { ensureCacheDirectory } from './file-cache';
import { describePhoto, type LocalFile } from './pickers';

export interface CameraButtonProps {
  label: string;
  /** Draws a frame in the shape of the meter's row of digits. */
  hasMeterGuide: boolean;
  onCapture: (photo: LocalFile) => void;
}

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

function Viewfinder({
  hasMeterGuide,
  onCapture,
  onClose,
}: Omit<CameraButtonProps, 'label'> & { onClose: () => void }) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const isAppActive = useIsAppActive();
  // Undefined until the first toggle: Android rejects even 'off' on a camera that has no torch.
  const [torchMode, setTorchMode] = useState<TorchMode>();
  const [isRunning, setIsRunning] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function capturePhoto() {
    setIsCapturing(true);
    try {
      // A flash reflects off the meter's glass and hides the digits.
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      const photo = new File(`file://${filePath}`);
      await photo.move(ensureCacheDirectory());
      onCapture(describePhoto(photo));
      onClose();
    } catch {
      setHasFailed(true);
      setIsCapturing(false);
    }
  }

  function handleStop() {
    setIsRunning(false);
    setTorchMode(undefined);
  }

  const toggleTorch = () => setTorchMode(torchMode === 'on' ? 'off' : 'on');

  return (
    <CameraLayout
      hasMeterGuide={hasMeterGuide}
      hasFailed={hasFailed}
      canCapture={isRunning && !isCapturing}
      isTorchOn={torchMode === 'on'}
      onToggleTorch={isRunning && device?.hasTorch ? toggleTorch : undefined}
      onCapture={capturePhoto}
      onClose={onClose}
    >
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          outputs={[photoOutput]}
          isActive={isAppActive}
          torchMode={torchMode}
          enableNativeTapToFocusGesture
          enableNativeZoomGesture
          onStarted={() => setIsRunning(true)}
          onStopped={handleStop}
          onError={() => setHasFailed(true)}
        />
      )}
    </CameraLayout>
  );
}

/** Asks for the camera permission on the first press, then opens a full-screen viewfinder. */
export function CameraButton({ label, ...viewfinderProps }: CameraButtonProps) {
  const { t } = useTranslation(['files', 'general']);
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [isOpen, setIsOpen] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);
  const closeCamera = () => setIsOpen(false);

  async function openCamera() {
    const isGranted = hasPermission || (canRequestPermission && (await requestPermission()));
    setWasDenied(!isGranted);
    setIsOpen(isGranted);
  }

  return (
    <>
      <Button variant="secondary" icon={CameraIcon} label={label} onPress={openCamera} />
      {wasDenied && !hasPermission && (
        <Banner tone="danger" message={t('camera.denied')}>
          <Button
            variant="secondary"
            label={t('general:openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Banner>
      )}
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        onRequestClose={closeCamera}
      >
        <Viewfinder {...viewfinderProps} onClose={closeCamera} />
      </Modal>
    </>
  );
}

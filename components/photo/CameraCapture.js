import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, FIXED_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { showErrorToast } from '../../hooks/toast';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import CameraButton from './CameraButton';
import CameraLayout from './CameraLayout';
import Viewfinder from './Viewfinder';

const SHUTTER_SIZE = 76;

/** The live camera page. The camera starts once `hasAccess` is true. */
export default function CameraCapture({ hasAccess, onCapture, onError, onOpenLibrary, onClose }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto() {
    setIsCapturing(true);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      // The ref is null when the user closed the camera during the capture.
      if (cameraRef.current) onCapture(uri);
    } catch {
      if (cameraRef.current) showErrorToast(t('photo.camera.captureFailed'));
      setIsCapturing(false);
    }
  }

  const header = (
    <>
      <CameraButton icon="close" label={t('photo.camera.close')} onPress={onClose} />
      <Text
        variant="smallLabel"
        color={DARK_COLORS.text}
        maxFontSizeMultiplier={1.4}
        style={styles.hint}
      >
        {t('photo.camera.hint')}
      </Text>
    </>
  );
  const viewfinder = (
    <Viewfinder isReady={isReady}>
      {hasAccess && (
        <CameraView
          ref={cameraRef}
          facing={facing}
          onCameraReady={() => setIsReady(true)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Viewfinder>
  );
  const controls = (
    <>
      <CameraButton
        icon="images-outline"
        label={t('photo.chooseFromLibrary')}
        onPress={onOpenLibrary}
      />
      <Touchable
        label={t('photo.camera.capture')}
        isDisabled={!isReady || isCapturing}
        onPress={capturePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <CameraButton
        icon="camera-reverse-outline"
        label={t('photo.camera.switch')}
        isDisabled={!isReady || isCapturing}
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </>
  );
  return <CameraLayout header={header} viewfinder={viewfinder} controls={controls} />;
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1, textAlign: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.capsule
  },
  shutterCenter: { flex: 1, borderRadius: RADIUS.capsule, backgroundColor: FIXED_COLORS.white }
});

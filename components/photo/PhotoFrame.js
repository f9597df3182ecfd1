import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTheme } from '../../hooks/useTheme';
import { fitRect } from '../../libs/photo/geometry';
import ModeFrame from '../create/ModeFrame';
import SamplePoint from './SamplePoint';

/** Shows the whole photo, never cropped, with its sample points. */
export default function PhotoFrame({ photo, samples, onMovePoint, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [frameSize, handleLayout] = useMeasuredSize();
  const photoRect = useMemo(() => fitRect(photo, frameSize), [photo, frameSize]);
  const { x: left, y: top, width, height } = photoRect;

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      <ModeFrame style={{ backgroundColor: colors.controlBackground }}>
        <Image
          accessible
          accessibilityIgnoresInvertColors
          aria-label={t('photo.sourcePhoto')}
          source={{ uri: photo.previewUri }}
          style={[styles.photo, { left, top, width, height }]}
        />
      </ModeFrame>
      {samples.map((sample, index) => (
        <SamplePoint
          key={index}
          index={index}
          sample={sample}
          photoUri={photo.previewUri}
          photoRect={photoRect}
          frameWidth={frameSize.width}
          onMove={onMovePoint}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A point at the photo's edge overlaps the strip.
  frame: { zIndex: 1 },
  photo: { position: 'absolute' }
});

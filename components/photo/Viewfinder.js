import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DARK_COLORS, RADIUS } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { fitRect } from '../../libs/photo/geometry';
import SafeZoneGuide from './SafeZoneGuide';

// iOS crops a photo to the preview and Android keeps the whole 4:3 frame. With a 4:3 preview, the
// photo is what the user saw on both.
const LANDSCAPE_FRAME = { width: 4, height: 3 };
const PORTRAIT_FRAME = { width: 3, height: 4 };

/** Frames the camera preview in `children` and draws the safe zone above it. */
export default function Viewfinder({ isReady, children }) {
  const { t } = useTranslation();
  const { fullPane } = useWindowLayout();
  const [bounds, handleLayout] = useMeasuredSize();
  const frame = fullPane.width > fullPane.height ? LANDSCAPE_FRAME : PORTRAIT_FRAME;
  const { x: left, y: top, width, height } = fitRect(frame, bounds);

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      <View style={[styles.frame, { left, top, width, height }]}>
        {children}
        <SafeZoneGuide width={width} height={height} />
        {!isReady && (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('photo.camera.starting')}
            color={DARK_COLORS.text}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1 },
  frame: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.strip,
    backgroundColor: DARK_COLORS.surface
  }
});

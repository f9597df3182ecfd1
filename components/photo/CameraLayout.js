import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { computeCameraRects } from '../../libs/photo/computeCameraRects';
import CanvasStatusBar from '../canvas/CanvasStatusBar';

function getRectStyle({ x, y, width, height }) {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Positions the parts of the camera page. They stay mounted when the device rotates or unfolds. */
export default function CameraLayout({ header, viewfinder, controls }) {
  const rects = computeCameraRects(useWindowLayout());
  const direction = { flexDirection: rects.hasSideBars ? 'column' : 'row' };
  return (
    <View style={styles.page}>
      <CanvasStatusBar hex={FIXED_COLORS.black} />
      <View style={[styles.header, direction, getRectStyle(rects.header)]}>{header}</View>
      <View style={getRectStyle(rects.viewfinder)}>{viewfinder}</View>
      <View style={[styles.controls, direction, getRectStyle(rects.controls)]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: FIXED_COLORS.black },
  header: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  controls: { alignItems: 'center', justifyContent: 'center', gap: 48 }
});

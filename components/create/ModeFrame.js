import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import RoundedFrame from '../common/RoundedFrame';

export const FRAME_ROW_PADDING = { left: SPACING.lg, right: SPACING.xs };

/** The frame around the colors or the photo of a Create mode. It takes the free space. */
export default function ModeFrame({ style, ...props }) {
  return <RoundedFrame style={[styles.frame, style]} {...props} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 }
});

import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { computeRowHeights } from '../../libs/editor/computeRowHeights';
import GeneratedRow from './GeneratedRow';
import ModeFrame from './ModeFrame';

/** While `isPicking`, the rows compress into the `uncoveredHeight` above the picker. */
export default function GeneratedPreview({
  rows,
  isPicking,
  uncoveredHeight,
  onToggleLock,
  style
}) {
  const [{ height: frameHeight }, handleLayout] = useMeasuredSize();
  // Mono has no base row.
  const baseIndex = Math.max(
    0,
    rows.findIndex((row) => row.isBase)
  );
  const rowHeights = computeRowHeights({
    rowCount: rows.length,
    availableHeight: isPicking ? Math.min(frameHeight, uncoveredHeight) : frameHeight,
    selectedIndex: isPicking ? baseIndex : -1
  });

  const frameStyle = { minHeight: rows.length * SIZES.touchTarget };
  return (
    <ModeFrame onLayout={handleLayout} style={[frameStyle, style]}>
      <View style={StyleSheet.absoluteFill}>
        {rows.map((row, index) => (
          <GeneratedRow
            key={index}
            row={row}
            height={rowHeights[index]}
            onToggleLock={() => onToggleLock(index)}
          />
        ))}
        <View style={[styles.remainder, { backgroundColor: rows.at(-1).hex }]} />
      </View>
    </ModeFrame>
  );
}

const styles = StyleSheet.create({
  remainder: { flex: 1 }
});

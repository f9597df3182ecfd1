import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';
import { computeRowHeights } from '../../libs/editor/computeRowHeights';
import GeneratedRow from './GeneratedRow';
import PreviewFrame from './PreviewFrame';

/** While `isPicking`, the rows compress into the `uncoveredHeight` above the picker. */
export default function GeneratedPreview({
  rows,
  isPicking,
  uncoveredHeight,
  onToggleLock,
  style
}) {
  const [frameHeight, handleLayout] = useMeasuredHeight();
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
    <PreviewFrame onLayout={handleLayout} style={[frameStyle, style]}>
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
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  remainder: { flex: 1 }
});

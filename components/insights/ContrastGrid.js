import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePageColumns } from '../../hooks/usePageColumns';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import ContrastCell from './ContrastCell';

const PADDING = SPACING.md;
const GAP = SPACING.xs;
const MIN_CELL_WIDTH = 48;
const MIN_SCROLLING_CELL_WIDTH = 58;

/** A grid that does not fit ends in half a column, which shows that it scrolls. */
function getCellWidth(cardWidth, columnCount, fontScale) {
  const fittedWidth = (cardWidth - 2 * PADDING + GAP) / columnCount - GAP;
  if (fittedWidth >= MIN_CELL_WIDTH * fontScale) return fittedWidth;
  const visibleWidth = cardWidth - PADDING;
  const fullColumnCount = Math.floor(
    visibleWidth / (MIN_SCROLLING_CELL_WIDTH * fontScale + GAP) - 0.5
  );
  return visibleWidth / (fullColumnCount + 0.5) - GAP;
}

/** A row for each background and a column for each text color. */
function ContrastGrid({ colors, onSelectPair }) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const width = getCellWidth(usePageColumns().columnWidth, colors.length, fontScale);

  function renderRow(background, backgroundIndex) {
    const style = [
      styles.cell,
      { width, backgroundColor: background.hex, borderColor: theme.colors.border }
    ];
    return (
      <View key={backgroundIndex} style={styles.row}>
        {colors.map((text, textIndex) =>
          textIndex === backgroundIndex ? (
            <View key={textIndex} style={style} />
          ) : (
            <ContrastCell
              key={textIndex}
              text={text}
              background={background}
              style={style}
              onPress={() => onSelectPair({ textIndex, backgroundIndex })}
            />
          )
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <View style={styles.grid}>{colors.map(renderRow)}</View>
      </ScrollView>
    </Card>
  );
}

// Opening a sheet must not render up to 90 cells again.
export default memo(ContrastGrid);

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  grid: { gap: GAP, padding: PADDING },
  row: { flexDirection: 'row', gap: GAP },
  cell: { minHeight: 56, borderWidth: 1, borderRadius: RADIUS.tile }
});

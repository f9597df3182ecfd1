import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { MAX_COLOR_COUNT } from '../../constants/palette';
import { computeRowHeights } from '../../libs/editor/computeRowHeights';
import EditorRow from './EditorRow';

// The library's default makes a dragged row translucent, which would alter its color.
const CELL_ANIMATIONS = { opacity: 1 };

/**
 * The reorderable rows of `editor`, sized to fill `height` between the `insets` at the top and the
 * bottom. The first and last colors extend under the insets.
 */
export default function EditorList({ editor, height, insets, rowPadding, onRename }) {
  const { t } = useTranslation();
  const { rows } = editor.draft;
  const listRef = useRef(null);
  const laidOutRowCountRef = useRef(rows.length);
  const [listGesture] = useState(() => Gesture.Pan());

  const isPicking = editor.pickerRow !== null;
  const availableHeight = height - insets.top - insets.bottom;
  const selectedIndex = rows.indexOf(editor.pickerRow);
  const rowHeights = computeRowHeights({ rowCount: rows.length, availableHeight, selectedIndex });
  const isScrollable = !isPicking && rowHeights[0] * rows.length > availableHeight;

  useEffect(() => {
    if (!isScrollable) listRef.current.scrollToOffset({ offset: 0 });
  }, [isScrollable]);

  function revealAddedRow(contentWidth, contentHeight) {
    if (isScrollable && rows.length > laidOutRowCountRef.current) {
      listRef.current.scrollToOffset({ offset: contentHeight - height });
    }
    laidOutRowCountRef.current = rows.length;
  }

  function moveColor(fromIndex, toIndex) {
    editor.moveColor(fromIndex, toIndex);
    impactAsync(ImpactFeedbackStyle.Light);
    AccessibilityInfo.announceForAccessibility(t('editor.rows.moved', { position: toIndex + 1 }));
  }

  function renderRow({ item, index }) {
    return (
      <EditorRow
        row={item}
        index={index}
        height={rowHeights[index]}
        padding={rowPadding}
        isListScrollable={isScrollable}
        editor={editor}
        listGesture={listGesture}
        onMove={(toIndex) => moveColor(index, toIndex)}
        onRename={() => onRename(item)}
      />
    );
  }

  const footerStyle = { minHeight: insets.bottom, backgroundColor: rows.at(-1).hex };
  return (
    <ReorderableList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.key)}
      renderItem={renderRow}
      initialNumToRender={MAX_COLOR_COUNT}
      panGesture={listGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      autoscrollThresholdOffset={{ start: insets.top, end: insets.bottom }}
      bounces={false}
      overScrollMode="never"
      contentContainerStyle={styles.grow}
      ListHeaderComponent={<View style={{ height: insets.top, backgroundColor: rows[0].hex }} />}
      ListFooterComponent={<View style={[styles.grow, footerStyle]} />}
      ListFooterComponentStyle={styles.grow}
      onContentSizeChange={revealAddedRow}
      onReorder={({ from, to }) => moveColor(from, to)}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 }
});

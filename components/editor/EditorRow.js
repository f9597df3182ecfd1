import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { getColorName } from '../../libs/color/colorName';
import { getLabelColor } from '../../libs/color/contrast';
import { describeColor } from '../../libs/color/describeColor';
import { canRemoveRow } from '../../libs/editor/draft';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ColorRow from './ColorRow';
import DragArea from './DragArea';

const LONG_PRESS_DELAY_MS = 300;
const ROW_DRAG_DISTANCE = 8;
const HANDLE_DRAG_DISTANCE = 1;

function RowControls({ row, position, editor, listGesture, onRename }) {
  const { t } = useTranslation();
  const { isNarrow } = usePaneShape();
  const color = getLabelColor(row.hex);
  const name = getColorName(row);
  return (
    <>
      <Touchable
        label={t('editor.rows.rename', { position, name })}
        onPress={onRename}
        style={styles.nameButton}
      >
        <Text
          variant="smallLabel"
          color={color}
          numberOfLines={isNarrow && name.includes(' ') ? 2 : 1}
          maxFontSizeMultiplier={1.3}
          style={[styles.name, isNarrow && styles.narrowName]}
        >
          {name}
        </Text>
        <Icon name="create-outline" size={15} color={color} />
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color={color}
        label={t('editor.rows.remove', { position })}
        isDisabled={!canRemoveRow(editor.draft)}
        onPress={() => editor.removeColor(row.key)}
      />
      <DragArea
        testID="drag-handle"
        listGesture={listGesture}
        activationDistance={HANDLE_DRAG_DISTANCE}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={24} color={color} />
      </DragArea>
    </>
  );
}

/** One color of the editor. In a list that scrolls, it drags only by its handle or a long press. */
export default function EditorRow({
  row,
  index,
  height,
  padding,
  isListScrollable,
  editor,
  listGesture,
  onMove,
  onRename
}) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { isLandscape } = usePaneShape();
  const position = index + 1;
  const isSelected = editor.pickerRow === row;

  const moveActions = [
    { name: 'moveUp', label: t('editor.rows.moveUp') },
    { name: 'moveDown', label: t('editor.rows.moveDown') }
  ];
  const targetIndexes = { moveUp: index - 1, moveDown: index + 1 };
  return (
    <DragArea
      listGesture={listGesture}
      activationDistance={ROW_DRAG_DISTANCE}
      isEnabled={!isListScrollable && editor.pickerRow === null}
      style={isDragged && styles.dragged}
    >
      <ColorRow
        hex={row.hex}
        height={height}
        padding={padding}
        label={t('editor.rows.edit', { position, hex: row.hex })}
        accessibilityHint={describeColor(row.hex, t)}
        accessibilityActions={moveActions.filter(
          ({ name }) => editor.draft.rows[targetIndexes[name]]
        )}
        onAccessibilityAction={({ nativeEvent }) => onMove(targetIndexes[nativeEvent.actionName])}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={startDrag}
        onPress={isDragged ? undefined : () => editor.openPicker(row.key)}
        style={isSelected && isLandscape && styles.readoutBesidePicker}
      >
        {editor.pickerRow === null && (
          <RowControls
            row={row}
            position={position}
            editor={editor}
            listGesture={listGesture}
            onRename={onRename}
          />
        )}
        {isSelected && (
          <Icon name="checkmark-circle" color={getLabelColor(row.hex)} style={styles.checkmark} />
        )}
      </ColorRow>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  dragged: { boxShadow: SHADOWS.floating },
  nameButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm
  },
  name: { flexShrink: 1 },
  narrowName: { fontSize: 12, lineHeight: 15, textAlign: 'right' },
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: SIZES.touchTarget
  },
  // In landscape the picker covers the end of the row, so the checkmark follows the readout.
  readoutBesidePicker: { flexGrow: 0 },
  checkmark: { marginHorizontal: SPACING.md }
});

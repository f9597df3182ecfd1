import { useState } from 'react';
import {
  addRow,
  createDraft,
  moveRow,
  recolorRow,
  removeRow,
  renameRow
} from '../libs/editor/draft';
import { useHistory } from './useHistory';

/**
 * The state and actions of one editor, starting from `palette`. `pickerRow` is the row in the color
 * picker, and everything between `openPicker` and `closePicker` is one undo step.
 * When `palette` is a changed copy of `storedPalette`, Undo returns to the stored one.
 */
export function usePaletteEditor(palette, storedPalette) {
  const history = useHistory(
    () => createDraft(palette),
    storedPalette && createDraft(storedPalette)
  );
  const [pickerKey, setPickerKey] = useState(null);

  return {
    history,
    draft: history.present,
    pickerRow: history.present.rows.find((row) => row.key === pickerKey) ?? null,
    addColor: () => history.push(addRow),
    removeColor: (key) => history.push((draft) => removeRow(draft, key)),
    moveColor: (fromIndex, toIndex) => history.push((draft) => moveRow(draft, fromIndex, toIndex)),
    renameColor: (key, name) => history.push((draft) => renameRow(draft, key, name)),
    renamePalette: (name) => history.push((draft) => ({ ...draft, name })),
    openPicker: setPickerKey,
    pickColor: (hex) => history.preview((draft) => recolorRow(draft, pickerKey, hex)),
    closePicker() {
      history.commit();
      setPickerKey(null);
    }
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getColorName } from '../../libs/color/colorName';
import ColorPickerSheet from '../picker/ColorPickerSheet';
import EditorList from './EditorList';
import RenameSheet from './RenameSheet';

const NO_INSETS = { top: 0, bottom: 0 };

/**
 * The rows and sheets of `editor` (see usePaletteEditor), for Edit and Manual. `height` is that of
 * its container, whose lower edge is `bottomOffset` above the pane's.
 */
export default function PaletteEditor({
  editor,
  height,
  bottomOffset = 0,
  insets = NO_INSETS,
  rowPadding
}) {
  const { t } = useTranslation();
  const [pickerInset, setPickerInset] = useState(0);
  // The row stays set while its sheet closes.
  const [renamedRow, setRenamedRow] = useState(editor.draft.rows[0]);
  const [isRenaming, setIsRenaming] = useState(false);

  function startRenaming(row) {
    setRenamedRow(row);
    setIsRenaming(true);
  }

  const isPicking = editor.pickerRow !== null;
  const bottom = Math.max(insets.bottom, isPicking ? pickerInset - bottomOffset : 0);
  return (
    <>
      <EditorList
        editor={editor}
        height={height}
        insets={{ top: insets.top, bottom }}
        rowPadding={rowPadding}
        onRename={startRenaming}
      />
      <ColorPickerSheet
        isVisible={isPicking}
        hex={editor.pickerRow?.hex}
        backdropTop={insets.top}
        onChange={editor.pickColor}
        onInsetChange={setPickerInset}
        onClose={editor.closePicker}
      />
      <RenameSheet
        isVisible={isRenaming}
        title={t('editor.name.renameColor')}
        label={t('editor.name.colorField')}
        initialName={renamedRow.name ?? ''}
        placeholder={getColorName({ hex: renamedRow.hex })}
        isOptional
        onRename={(name) => editor.renameColor(renamedRow.key, name)}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

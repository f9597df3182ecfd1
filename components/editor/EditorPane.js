import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBarInsets } from '../../hooks/useBarInsets';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import { usePalette } from '../../hooks/usePalette';
import { usePaneShape } from '../../hooks/usePaneShape';
import { usePaletteStore } from '../../hooks/useStores';
import { useUntitledName } from '../../hooks/useUntitledName';
import { usePane } from '../../hooks/useWindowLayout';
import { applyDraft, isDraftChanged } from '../../libs/editor/draft';
import { truncateName } from '../../libs/palette/names';
import CanvasStatusBar from '../canvas/CanvasStatusBar';
import ConfirmSheet from '../common/ConfirmSheet';
import FloatingBar from '../common/FloatingBar';
import EditorTools from './EditorTools';
import EditorTopBar from './EditorTopBar';
import PaletteEditor from './PaletteEditor';
import RenameSheet from './RenameSheet';
import SavePaletteSheet from './SavePaletteSheet';

/** Edits `palette` edge to edge, with its rows where the canvas draws its stripes. */
export default function EditorPane({ palette, editor }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const leaveEditor = useLeaveEditor(palette);
  const { height } = usePane();
  const { isLandscape } = usePaneShape();
  const { contentInsets } = useBarInsets();
  const storedPalette = usePalette(palette.id);
  const savePalette = usePaletteStore((state) => state.savePalette);
  const untitledName = useUntitledName();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const { draft } = editor;
  const isPicking = editor.pickerRow !== null;
  const isChanged = !storedPalette || isDraftChanged(draft, storedPalette);
  useDraftGuard(isChanged);
  useBackHandler(useIsFocused(), () => (isChanged ? setOpenSheet('discard') : goBack()));

  const name = draft.name ?? untitledName;
  const isCurated = palette.kind === 'curated';
  const hasCuratedName = isCurated && name === palette.name;
  const rowPadding = {
    left: contentInsets.left + SPACING.xl,
    right: contentInsets.right + SPACING.md
  };
  function showSheet(sheetName) {
    editor.closePicker();
    setOpenSheet(sheetName);
  }

  function getSaveSubtitle() {
    if (isCurated) return t('editor.save.curatedCopy');
    const isOutdated = storedPalette && storedPalette.updatedAt !== palette.updatedAt;
    return isOutdated ? t('editor.save.changedElsewhere') : null;
  }

  return (
    <>
      <CanvasStatusBar hex={draft.rows[0].hex} />
      <PaletteEditor
        editor={editor}
        height={height}
        insets={contentInsets}
        rowPadding={rowPadding}
      />
      {!(isPicking && isLandscape) && (
        <EditorTopBar
          name={name}
          onCancel={goBack}
          onRename={() => showSheet('rename')}
          onSave={() => showSheet('save')}
        />
      )}
      {!isPicking && (
        <FloatingBar edge="bottom">
          <EditorTools editor={editor} />
        </FloatingBar>
      )}
      <RenameSheet
        isVisible={openSheet === 'rename'}
        title={t('editor.name.renamePalette')}
        label={t('editor.name.paletteField')}
        initialName={name}
        onRename={editor.renamePalette}
        onClose={closeSheet}
      />
      <SavePaletteSheet
        isVisible={openSheet === 'save'}
        subtitle={getSaveSubtitle()}
        initialName={hasCuratedName ? truncateName(name, t('editor.name.copySuffix')) : name}
        colors={draft.rows}
        onSave={(savedName) => savePalette({ ...applyDraft(palette, draft), name: savedName })}
        onSaved={leaveEditor}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'discard'}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmTitle={t('editor.discard.confirm')}
        cancelTitle={t('common.keepEditing')}
        onConfirm={goBack}
        onClose={closeSheet}
      />
    </>
  );
}

import Pane from '../components/common/Pane';
import DraftPreview from '../components/editor/DraftPreview';
import EditorPane from '../components/editor/EditorPane';
import { usePalette } from '../hooks/usePalette';
import { usePaletteEditor } from '../hooks/usePaletteEditor';
import { useWindowLayout } from '../hooks/useWindowLayout';

function EditorPanes({ palette }) {
  const { isSplit, listPane, canvasPane } = useWindowLayout();
  const editor = usePaletteEditor(palette, usePalette(palette.id));
  return (
    <>
      {isSplit && (
        <Pane rect={listPane}>
          <DraftPreview draft={editor.draft} />
        </Pane>
      )}
      <Pane rect={canvasPane}>
        <EditorPane palette={palette} editor={editor} />
      </Pane>
    </>
  );
}

/** `route.params.palette` is a stored palette or an unsaved draft. Another one restarts the editor. */
export default function EditorScreen({ route }) {
  const { palette } = route.params;
  return <EditorPanes key={JSON.stringify(palette)} palette={palette} />;
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useUntitledName } from '../../hooks/useUntitledName';
import ColorStrip from '../common/ColorStrip';
import Notice from '../common/Notice';
import NameForm from '../editor/NameForm';

/** The content of SavePaletteSheet. It calls `onSave(name)` again only after that has rejected. */
export default function SavePaletteForm({ initialName, colors, onSave, onSaved }) {
  const { t } = useTranslation();
  const { isShort } = usePaneShape();
  const untitledName = useUntitledName();
  // The caller may reset its draft after saving, while the sheet is still closing.
  const [hexes] = useState(() => colors.map((color) => color.hex));
  const [status, setStatus] = useState('idle');
  // A second tap can arrive before `status` renders.
  const isSubmittedRef = useRef(false);

  async function savePalette(name) {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    setStatus('saving');
    try {
      onSaved(await onSave(name));
    } catch {
      isSubmittedRef.current = false;
      setStatus('failed');
    }
  }

  return (
    <>
      {!isShort && <ColorStrip hexes={hexes} height={56} radius={RADIUS.tile} />}
      {status === 'failed' && <Notice tone="error" message={t('editor.save.failed')} />}
      <NameForm
        label={t('editor.name.paletteField')}
        initialName={initialName ?? untitledName}
        submitTitle={t('common.save')}
        isBusy={status === 'saving'}
        onSubmit={savePalette}
      />
    </>
  );
}

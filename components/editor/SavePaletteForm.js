import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useSingleSave } from '../../hooks/useSingleSave';
import { useUntitledName } from '../../hooks/useUntitledName';
import { listHexes } from '../../libs/color/hex';
import ColorStrip from '../common/ColorStrip';
import Notice from '../common/Notice';
import NameForm from './NameForm';

/** The content of SavePaletteSheet. It calls `onSave(name)` again only after that has rejected. */
export default function SavePaletteForm({ initialName, colors, onSave, onSaved }) {
  const { t } = useTranslation();
  const { isShort } = usePaneShape();
  const untitledName = useUntitledName();
  // The caller may reset its draft after saving, while the sheet is still closing.
  const [hexes] = useState(() => listHexes(colors));
  const { status, runSave } = useSingleSave();
  const savePalette = (name) => runSave(async () => onSaved(await onSave(name)));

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

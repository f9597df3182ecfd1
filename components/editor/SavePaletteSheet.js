import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import Sheet from '../common/Sheet';
import SavePaletteForm from './SavePaletteForm';

/**
 * Asks for a name, and opens the stored palette that `onSave(name)` resolves to. Without an
 * `initialName` it suggests the next free "Untitled N". `colors` is `[{ hex }]`.
 * `onSaved(palette)` replaces the opening of the palette.
 */
export default function SavePaletteSheet({
  isVisible,
  subtitle,
  initialName,
  colors,
  onSave,
  onSaved,
  onClose
}) {
  const { t } = useTranslation();
  const { openPalette } = useAppNavigation();

  function handleSaved(palette) {
    onClose();
    if (onSaved) onSaved(palette);
    else openPalette(palette.id);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('editor.save.title')}
      subtitle={subtitle}
      onClose={onClose}
    >
      <SavePaletteForm
        initialName={initialName}
        colors={colors}
        onSave={onSave}
        onSaved={handleSaved}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_COLOR_COUNT } from '../../constants/palette';
import { ROUTES } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaletteStore } from '../../hooks/useStores';
import Button from '../common/Button';
import SavePaletteSheet from '../editor/SavePaletteSheet';
import DraftDetails from './DraftDetails';
import ImportSummary from './ImportSummary';
import ReviewLayout from './ReviewLayout';

/** The review of one palette. Saving asks for a name, as everywhere in Create. */
export default function SingleReview({ draft, groups, fileName }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const savePalette = usePaletteStore((state) => state.savePalette);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const footer =
    draft.colors.length < MIN_COLOR_COUNT ? (
      <Button
        title={t('common.openInEditor')}
        onPress={() => openScreen(ROUTES.editor, { palette: draft })}
      />
    ) : (
      <Button title={t('import.save', { count: 1 })} onPress={() => setIsSheetVisible(true)} />
    );
  return (
    <ReviewLayout
      summary={<ImportSummary groups={groups} subtitle={groups[0].name ?? fileName} />}
      footer={footer}
      drafts={[draft]}
      renderDraft={() => <DraftDetails draft={draft} />}
    >
      <SavePaletteSheet
        isVisible={isSheetVisible}
        initialName={draft.name}
        colors={draft.colors}
        onSave={(name) => savePalette({ ...draft, name })}
        onClose={() => setIsSheetVisible(false)}
      />
    </ReviewLayout>
  );
}

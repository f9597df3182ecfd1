import { useTranslation } from 'react-i18next';
import { useImportReview } from '../../hooks/useImportReview';
import Button from '../common/Button';
import Notice from '../common/Notice';
import DraftCard from './DraftCard';
import ImportSummary from './ImportSummary';
import ReviewLayout from './ReviewLayout';

/** The review of several palettes, of which the user selects the ones to save. */
export default function MultipleReview({ drafts, groups, fileName }) {
  const { t } = useTranslation();
  const review = useImportReview(drafts);

  const selectionButton = (
    <Button
      isCompact
      variant="secondary"
      title={t(review.isAllSelected ? 'import.selectNone' : 'common.selectAll')}
      onPress={review.toggleAllDrafts}
    />
  );
  const footer = (
    <>
      {review.status === 'failed' && <Notice tone="error" message={t('import.saveFailed')} />}
      <Button
        title={
          review.opensEditorOnly
            ? t('common.openInEditor')
            : t('import.save', { count: review.savableCount })
        }
        isBusy={review.status === 'saving'}
        isDisabled={review.savableCount === 0 && !review.opensEditorOnly}
        onPress={review.saveSelection}
      />
    </>
  );
  return (
    <ReviewLayout
      summary={<ImportSummary groups={groups} subtitle={fileName} action={selectionButton} />}
      footer={footer}
      drafts={drafts}
      renderDraft={(draft) => (
        <DraftCard
          draft={draft}
          isSelected={review.isSelected(draft)}
          onToggle={() => review.toggleDraft(draft)}
        />
      )}
    />
  );
}

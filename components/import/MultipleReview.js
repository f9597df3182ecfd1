import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useImportReview } from '../../hooks/useImportReview';
import { usePagePadding } from '../../hooks/usePagePadding';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import DraftCard from './DraftCard';
import ImportSummary from './ImportSummary';

/** The review of several palettes, of which the user selects the ones to save. */
export default function MultipleReview({ drafts, groups, fileName }) {
  const { t } = useTranslation();
  const pagePadding = usePagePadding();
  const review = useImportReview(drafts);

  const selectionButton = (
    <Button
      isCompact
      variant="secondary"
      title={t(review.isAllSelected ? 'import.selectNone' : 'import.selectAll')}
      onPress={review.toggleAllDrafts}
    />
  );
  const footer = (
    <>
      {review.status === 'failed' && <Notice tone="error" message={t('import.saveFailed')} />}
      <Button
        title={
          review.opensEditorOnly
            ? t('import.openInEditor')
            : t('import.save', { count: review.savableCount })
        }
        isBusy={review.status === 'saving'}
        isDisabled={review.savableCount === 0 && !review.opensEditorOnly}
        onPress={review.saveSelection}
      />
    </>
  );
  return (
    <Screen title={t('import.title')} isScrollable={false} footer={footer}>
      <FlatList
        data={drafts}
        ListHeaderComponent={
          <ImportSummary groups={groups} subtitle={fileName} action={selectionButton} />
        }
        renderItem={({ item }) => (
          <DraftCard
            draft={item}
            isSelected={review.isSelected(item)}
            onToggle={() => review.toggleDraft(item)}
          />
        )}
        windowSize={5}
        contentContainerStyle={[styles.list, pagePadding]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs }
});

import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePagePadding } from '../../hooks/usePagePadding';
import EmptyState from '../common/EmptyState';
import PdfListHeader from './PdfListHeader';
import PdfPaletteRow from './PdfPaletteRow';

/** `selection` is the result of usePdfSelection. */
export default function PdfPaletteList({ selection }) {
  const { t } = useTranslation();
  const pagePadding = usePagePadding();
  const { scope, query, listedPalettes, selectedPalettes, togglePalette } = selection;
  const pageNumbersById = new Map(selectedPalettes.map(({ id }, index) => [id, index + 1]));
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function showAllPalettes() {
    selection.setQuery('');
    selection.setScope('all');
  }

  return (
    <FlashList
      ref={listRef}
      data={listedPalettes}
      keyExtractor={(palette) => palette.id}
      renderItem={({ item }) => (
        <PdfPaletteRow
          palette={item}
          pageNumber={pageNumbersById.get(item.id)}
          onToggle={togglePalette}
        />
      )}
      ListHeaderComponent={<PdfListHeader selection={selection} />}
      ListEmptyComponent={
        <EmptyState
          title={t(`export.pdf.empty.${query || scope === 'all' ? 'search' : scope}`)}
          action={{
            title: t('export.pdf.showAll'),
            variant: 'secondary',
            onPress: showAllPalettes
          }}
          style={styles.empty}
        />
      }
      // Otherwise a search scrolls to wherever the first visible row has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pagePadding}
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: SPACING.xxl }
});

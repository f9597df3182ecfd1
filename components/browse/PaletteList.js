import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useOpenFromList } from '../../hooks/useOpenFromList';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import ExportSheet from '../export/ExportSheet';
import PaletteCard from './PaletteCard';
import PaletteMenuSheet from './PaletteMenuSheet';

// By default FlashList would keep a newly saved palette above the top of the viewport.
const CONTENT_POSITION = { disabled: true };

const getPaletteId = (palette) => palette.id;

/** Cards with their menus. The list scrolls to the top when `scrollResetKey` changes. */
export default function PaletteList({ palettes, scrollResetKey, emptyState }) {
  const listRef = useRef(null);
  const padding = { ...usePagePadding(), paddingBottom: useTabBarInset() };
  const openPalette = useOpenFromList(palettes);
  // `palette` outlives `name`, so a closing sheet keeps its content.
  const [sheet, setSheet] = useState({ name: null, palette: null });
  const showSheet = (name) => setSheet(({ palette }) => ({ name, palette }));
  const openMenu = useCallback((palette) => setSheet({ name: 'menu', palette }), []);

  const renderItem = useCallback(
    ({ item }) => <PaletteCard palette={item} onOpen={openPalette} onOpenMenu={openMenu} />,
    [openPalette, openMenu]
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      {palettes.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.empty, padding]}
        >
          {emptyState}
        </ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={palettes}
          renderItem={renderItem}
          keyExtractor={getPaletteId}
          maintainVisibleContentPosition={CONTENT_POSITION}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={padding}
        />
      )}
      {sheet.palette && (
        <>
          <PaletteMenuSheet
            palette={sheet.palette}
            isVisible={sheet.name === 'menu'}
            onExport={() => showSheet('export')}
            onClose={() => showSheet(null)}
          />
          <ExportSheet
            palette={sheet.palette}
            isVisible={sheet.name === 'export'}
            onClose={() => showSheet(null)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 }
});

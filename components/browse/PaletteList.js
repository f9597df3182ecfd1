import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useOpenFromList } from '../../hooks/useOpenFromList';
import { usePageColumns } from '../../hooks/usePageColumns';
import { usePagePadding } from '../../hooks/usePagePadding';
import { usePalette } from '../../hooks/usePalette';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import ExportSheet from '../export/ExportSheet';
import PaletteCard, { CARD_MARGIN } from './PaletteCard';
import PaletteMenuSheet from './PaletteMenuSheet';

// By default FlashList would keep a newly saved palette above the top of the viewport.
const CONTENT_POSITION = { disabled: true };

const getPaletteId = (palette) => palette.id;

/** Cards with their menus. The list scrolls to the top when `scrollResetKey` changes. */
export default function PaletteList({ palettes, scrollResetKey, emptyState }) {
  const listRef = useRef(null);
  const { isWide } = usePageColumns();
  const { paddingLeft, paddingRight } = usePagePadding();
  const padding = {
    paddingLeft: paddingLeft - CARD_MARGIN,
    paddingRight: paddingRight - CARD_MARGIN,
    paddingBottom: useTabBarInset()
  };
  const openPalette = useOpenFromList(palettes);
  // `palette` outlives `name`, so a closing sheet keeps its content.
  const [sheet, setSheet] = useState({ name: null, palette: null });
  // A sync can change or delete the palette while its sheet is open.
  const storedPalette = usePalette(sheet.palette?.id);
  const sheetPalette = storedPalette ?? sheet.palette;
  const sheetName = storedPalette ? sheet.name : null;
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
          numColumns={isWide ? 2 : 1}
          renderItem={renderItem}
          keyExtractor={getPaletteId}
          maintainVisibleContentPosition={CONTENT_POSITION}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={padding}
        />
      )}
      {sheetPalette && (
        <>
          <PaletteMenuSheet
            palette={sheetPalette}
            isVisible={sheetName === 'menu'}
            onExport={() => showSheet('export')}
            onClose={() => showSheet(null)}
          />
          <ExportSheet
            palette={sheetPalette}
            isVisible={sheetName === 'export'}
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../components/common/Screen';
import SearchField from '../components/common/SearchField';
import Text from '../components/common/Text';
import PdfActions from '../components/export/PdfActions';
import PdfPaletteList from '../components/export/PdfPaletteList';
import { useDraftGuard } from '../hooks/useDraftGuard';
import { usePaneShape } from '../hooks/usePaneShape';
import { usePdfSelection } from '../hooks/usePdfSelection';

export default function PdfBuilderScreen({ route }) {
  const { t } = useTranslation();
  const { isLandscape } = usePaneShape();
  const selection = usePdfSelection(route.params?.paletteId);
  const pageCount = selection.selectedPalettes.length;
  useDraftGuard(pageCount > 1);

  const searchField = (
    <SearchField
      placeholder={t('export.pdf.search')}
      value={selection.query}
      onChangeText={selection.setQuery}
    />
  );

  return (
    <Screen
      title={t('export.pdf.title')}
      headerRight={
        <>
          {isLandscape && <View style={styles.headerSearch}>{searchField}</View>}
          <Text
            accessibilityLiveRegion="polite"
            variant="smallLabel"
            color="textSecondary"
            style={styles.count}
          >
            {t('export.pdf.pageCount', { count: pageCount })}
          </Text>
        </>
      }
      toolbar={!isLandscape && searchField}
      footer={<PdfActions palettes={selection.selectedPalettes} />}
      isScrollable={false}
    >
      <PdfPaletteList selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSearch: { flex: 2 },
  count: { minWidth: 84, textAlign: 'right' }
});

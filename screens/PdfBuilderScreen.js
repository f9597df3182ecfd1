import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import SearchField from '../components/common/SearchField';
import Text from '../components/common/Text';
import PdfActions from '../components/export/PdfActions';
import PdfPaletteList from '../components/export/PdfPaletteList';
import { useDraftGuard } from '../hooks/useDraftGuard';
import { usePdfSelection } from '../hooks/usePdfSelection';

export default function PdfBuilderScreen({ route }) {
  const { t } = useTranslation();
  const selection = usePdfSelection(route.params?.paletteId);
  const pageCount = selection.selectedPalettes.length;
  useDraftGuard(pageCount > 1);

  return (
    <Screen
      title={t('export.pdf.title')}
      headerRight={
        <Text aria-live="polite" variant="smallLabel" color="textSecondary">
          {t('export.pdf.pageCount', { count: pageCount })}
        </Text>
      }
      toolbar={
        <SearchField
          placeholder={t('export.pdf.search')}
          value={selection.query}
          onChangeText={selection.setQuery}
        />
      }
      footer={<PdfActions palettes={selection.selectedPalettes} />}
      isScrollable={false}
    >
      <PdfPaletteList selection={selection} />
    </Screen>
  );
}

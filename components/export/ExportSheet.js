import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaletteExport } from '../../hooks/usePaletteExport';
import Sheet from '../common/Sheet';
import Switch from '../common/Switch';
import Text from '../common/Text';
import CaptureStage from './CaptureStage';
import ExportFailure from './ExportFailure';
import ExportRow from './ExportRow';
import ExportTiles from './ExportTiles';

const ROUTES_BY_FORMAT_ID = { pdf: ROUTES.pdfBuilder, code: ROUTES.codeExport };
// Aligns the Procreate option with the titles of the rows.
const OPTION_INDENT = 52;

export default function ExportSheet({ palette, isVisible, onClose }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const paletteExport = usePaletteExport(palette);
  const { runningFormatId, failure } = paletteExport;

  function closeSheet() {
    paletteExport.cancelExport();
    onClose();
  }

  function selectFormat(formatId, anchorView) {
    const routeName = ROUTES_BY_FORMAT_ID[formatId];
    if (routeName) {
      closeSheet();
      openScreen(routeName, { paletteId: palette.id });
    } else {
      paletteExport.startExport(formatId, anchorView);
    }
  }

  const formatProps = { runningFormatId, onSelect: selectFormat };
  return (
    <Sheet
      isVisible={isVisible}
      title={t('export.title')}
      subtitle={palette.name}
      footer={failure && <ExportFailure failure={failure} onRetry={paletteExport.retryExport} />}
      onClose={closeSheet}
    >
      <ExportTiles
        palette={palette}
        layout={paletteExport.layout}
        photoSource={paletteExport.photoSource}
        {...formatProps}
      />
      <View>
        <ExportRow formatId="procreate" icon="brush-outline" {...formatProps} />
        <View style={styles.option}>
          <Text aria-hidden variant="small" style={styles.optionTitle}>
            {t('export.tintsAndShades')}
          </Text>
          <Switch
            label={t('export.tintsAndShades')}
            value={paletteExport.hasTintsAndShades}
            onValueChange={paletteExport.setHasTintsAndShades}
          />
        </View>
        <ExportRow formatId="ase" icon="layers-outline" {...formatProps} />
        <ExportRow
          formatId="code"
          icon="code-slash-outline"
          trailingIcon="chevron-forward"
          {...formatProps}
        />
      </View>
      <CaptureStage request={paletteExport.captureRequest} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.sm,
    paddingLeft: OPTION_INDENT
  },
  optionTitle: { flex: 1 }
});

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PDF_PAGE_SIZES } from '../../constants/export';
import { SIZES, SPACING } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { usePdfExport } from '../../hooks/usePdfExport';
import { useSettingsStore } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import Button from '../common/Button';
import SegmentedControl from '../common/SegmentedControl';
import CaptureStage from './CaptureStage';
import ExportFailure from './ExportFailure';
import PdfProgress from './PdfProgress';

/** The page size and the Generate button, or the progress of the running export. */
export default function PdfActions({ palettes }) {
  const { t } = useTranslation();
  const pageSize = useSettingsStore((state) => state.pdfPageSize);
  const updateSettings = useUpdateSettings();
  const pdfExport = usePdfExport(palettes, pageSize);
  const { progress, failure, cancelExport } = pdfExport;
  const anchorRef = useRef(null);
  useBackHandler(progress !== null, cancelExport);

  const isEmpty = palettes.length === 0;
  const startExport = () => pdfExport.startExport(anchorRef.current);
  const pageSizeOptions = Object.keys(PDF_PAGE_SIZES).map((value) => ({
    value,
    title: t(`export.pdf.pageSizes.${value}`)
  }));

  return (
    <View ref={anchorRef} collapsable={false} style={styles.actions}>
      {failure && !isEmpty && <ExportFailure failure={failure} onRetry={startExport} />}
      {progress ? (
        <PdfProgress progress={progress} onCancel={cancelExport} />
      ) : (
        <View style={styles.controls}>
          <SegmentedControl
            label={t('export.pdf.pageSize')}
            options={pageSizeOptions}
            value={pageSize}
            onChange={(pdfPageSize) => updateSettings({ pdfPageSize })}
            style={styles.pageSize}
          />
          <Button
            title={t('export.pdf.generate')}
            isDisabled={isEmpty}
            onPress={startExport}
            style={styles.generateButton}
          />
        </View>
      )}
      <CaptureStage request={pdfExport.captureRequest} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pageSize: { flexGrow: 1, flexBasis: 130, minHeight: SIZES.touchTarget },
  generateButton: { flexGrow: 2 }
});

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useContainer } from '../../hooks/useContainer';
import { useCopyText } from '../../hooks/useCopyText';
import { useExportTask } from '../../hooks/useExportTask';
import Button from '../common/Button';
import ExportFailure from './ExportFailure';

export default function CodeActions({ palette, formatId, code }) {
  const { t } = useTranslation();
  const { exporter } = useContainer();
  const copyText = useCopyText();
  const { startTask, runningFormatId, failure } = useExportTask();
  const shareButtonRef = useRef(null);

  function shareCode() {
    const anchorView = shareButtonRef.current;
    startTask('code', (signal) => exporter.shareCode(palette, formatId, { anchorView, signal }));
  }

  return (
    <>
      {failure && <ExportFailure failure={failure} onRetry={shareCode} />}
      <View style={styles.buttons}>
        <Button
          ref={shareButtonRef}
          variant="secondary"
          icon="share-outline"
          title={t('common.share')}
          isBusy={runningFormatId !== null}
          onPress={shareCode}
          style={styles.button}
        />
        <Button
          icon="copy-outline"
          title={t('common.copy')}
          onPress={() => copyText(code, { message: t(`export.code.${formatId}.copied`) })}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 }
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useImport } from '../../hooks/useImport';
import { useTheme } from '../../hooks/useTheme';
import IconButton from '../common/IconButton';

export default function ImportButtons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pasteColors, openFile, isReading } = useImport();
  return (
    <View style={styles.row}>
      {isReading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('import.reading')}
          color={colors.textSecondary}
        />
      )}
      <IconButton
        icon="clipboard-outline"
        label={t('import.pasteColors')}
        isDisabled={isReading}
        onPress={pasteColors}
      />
      <IconButton
        icon="folder-open-outline"
        label={t('import.openFile')}
        isDisabled={isReading}
        onPress={openFile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' }
});

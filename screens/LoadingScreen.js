import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FanIllustration from '../components/common/FanIllustration';
import { FIXED_COLORS } from '../constants/theme';

/** Continues the native splash screen while the data loads. */
export default function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <FanIllustration hexes={FIXED_COLORS.brandFan} size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' }
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import FanIllustration from '../common/FanIllustration';
import Text from '../common/Text';

export default function PhotoLoading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card accessible role="progressbar" aria-label={t('photo.loading')} style={styles.card}>
      <FanIllustration />
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <Text variant="smallLabel" color="textSecondary" style={styles.text}>
          {t('photo.loading')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 }
});

import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { showErrorToast } from '../../hooks/toast';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function CreditRow({ title, credit, license, url }) {
  const { t } = useTranslation();
  const texts = (
    <View style={styles.texts}>
      <Text variant="smallLabel">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {credit}
      </Text>
      {license && (
        <Text variant="section" color="textSecondary">
          {t('guide.credits.license', { license })}
        </Text>
      )}
    </View>
  );

  function openLink() {
    Linking.openURL(url).catch(() => showErrorToast(t('guide.credits.linkFailed')));
  }

  if (!url) return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable role="link" onPress={openLink} style={styles.row}>
      {texts}
      <Icon name="open-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md
  },
  texts: { flex: 1, gap: 2 }
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, SHADOWS, SPACING } from '../../constants/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';

const GESTURE_ICONS = {
  page: 'swap-vertical',
  layout: 'swap-horizontal',
  copy: 'copy-outline',
  edit: 'finger-print'
};

/** Only its button takes touches, so every gesture that it describes works while it shows. */
export default function GestureHint({ insets, onDismiss }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, insets]}>
      <Card style={styles.card}>
        {Object.entries(GESTURE_ICONS).map(([gesture, icon]) => (
          <View key={gesture} style={styles.row}>
            <Icon name={icon} size={18} color="accent" />
            <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.text}>
              {t(`canvas.hint.${gesture}`)}
            </Text>
          </View>
        ))}
        <Button
          isCompact
          variant="secondary"
          title={t('canvas.hint.dismiss')}
          onPress={onDismiss}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // At the trailing edge, the card leaves the readouts of the default layout visible.
  container: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: PAGE_MARGIN,
    pointerEvents: 'box-none'
  },
  card: {
    gap: SPACING.md,
    maxWidth: '60%',
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none'
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'none' },
  text: { flexShrink: 1 }
});

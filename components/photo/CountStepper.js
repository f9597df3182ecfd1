import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SAMPLE_COUNT, MIN_SAMPLE_COUNT } from '../../constants/photo';
import { RADIUS, SPACING } from '../../constants/theme';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

export default function CountStepper({ count, onIncrease, onDecrease, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        label={t('photo.count.decrease')}
        isDisabled={count <= MIN_SAMPLE_COUNT}
        onPress={onDecrease}
      />
      <Text
        variant="headline"
        aria-label={t('common.colorCount', { count })}
        accessibilityLiveRegion="polite"
        style={styles.count}
      >
        {count}
      </Text>
      <IconButton
        icon="add"
        label={t('photo.count.increase')}
        isDisabled={count >= MAX_SAMPLE_COUNT}
        onPress={onIncrease}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.capsule },
  count: { minWidth: SPACING.lg, textAlign: 'center', fontVariant: ['tabular-nums'] }
});

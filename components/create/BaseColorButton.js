import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import ColorDot from '../common/ColorDot';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function BaseColorButton({ hex, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={t('editor.generate.baseColorLabel', { hex })}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Text variant="label" style={styles.title}>
        {t('editor.generate.baseColor')}
      </Text>
      <Text variant="smallHex">{hex}</Text>
      <ColorDot hex={hex} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.strip
  },
  title: { flex: 1 }
});

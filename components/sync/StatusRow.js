import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../common/Icon';
import Text from '../common/Text';

const TONES = {
  neutral: { color: 'textSecondary', background: 'tile' },
  success: { color: 'success', background: 'successSoft' },
  warning: { color: 'warning', background: 'warningSoft' },
  error: { color: 'danger', background: 'accentSoft' }
};

export default function StatusRow({ icon, tone = 'neutral', title, subtitle }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.texts}>
        <Text accessibilityLiveRegion="polite" variant="headline">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.capsule
  },
  texts: { flex: 1 }
});

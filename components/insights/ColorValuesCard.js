import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { usePaneShape } from '../../hooks/usePaneShape';
import { useTheme } from '../../hooks/useTheme';
import { getLabelColor } from '../../libs/color/contrast';
import { describeColor } from '../../libs/color/describeColor';
import { formatColorValue, VALUE_FORMATS } from '../../libs/color/valueFormats';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function removeFunctionName(value) {
  return value.replace(/^\w+\((.*)\)$/, '$1');
}

export default function ColorValuesCard({ color: { hex, name } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = usePaneShape();
  const copyText = useCopyText();
  const labelColor = getLabelColor(hex);

  return (
    <Card style={styles.card}>
      <View style={[styles.swatch, { backgroundColor: hex, borderColor: colors.border }]}>
        <Text role="heading" variant="title" color={labelColor}>
          {name}
        </Text>
        <Text variant="small" color={labelColor}>
          {describeColor(hex, t)}
        </Text>
      </View>
      {VALUE_FORMATS.map((formatId, index) => {
        const format = t(`insights.colors.formats.${formatId}`);
        const value = formatColorValue(hex, formatId);
        return (
          <Touchable
            key={formatId}
            label={t('insights.colors.copyValue', { format, value })}
            onPress={() => copyText(value, { swatch: hex })}
            style={[styles.row, index > 0 && styles.dividedRow, { borderColor: colors.border }]}
          >
            <Text variant="section" color="textSecondary" style={styles.format}>
              {format}
            </Text>
            <Text variant="caption" style={styles.value}>
              {isNarrow ? removeFunctionName(value) : value}
            </Text>
            <Icon name="copy-outline" size={16} color="textSecondary" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.xs },
  swatch: {
    justifyContent: 'flex-end',
    minHeight: 112,
    padding: SPACING.lg,
    borderWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs
  },
  dividedRow: { borderTopWidth: 1 },
  format: { minWidth: 50 },
  value: { flex: 1, fontFamily: FONTS.mono }
});

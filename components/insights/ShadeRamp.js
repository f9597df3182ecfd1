import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useTheme } from '../../hooks/useTheme';
import { getLabelColor } from '../../libs/color/contrast';
import { createShadeRamp } from '../../libs/color/shadeRamp';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

export default function ShadeRamp({ baseHex }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const copyText = useCopyText();
  const shades = createShadeRamp(baseHex);
  const flexBasis = fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '45%' : '22%';
  const tileStyle = [styles.tile, { flexBasis, borderColor: colors.border }];

  function copyAllShades() {
    const text = shades.map(({ step, hex }) => `${step}: ${hex}`).join('\n');
    copyText(text, { message: t('insights.colors.copiedAll', { count: shades.length }) });
  }

  return (
    <Card style={styles.grid}>
      {shades.map(({ step, hex, isBase }) => (
        <Touchable
          key={step}
          label={t(isBase ? 'insights.colors.copyBaseShade' : 'insights.colors.copyShade', {
            step,
            hex
          })}
          onPress={() => copyText(hex, { swatch: hex })}
          style={[tileStyle, { backgroundColor: hex }]}
        >
          <View style={styles.stepLine}>
            {isBase && <Icon name="ellipse" size={8} color={getLabelColor(hex)} />}
            <Text variant="smallHeadline" color={getLabelColor(hex)}>
              {step}
            </Text>
          </View>
          <Text variant="rgb" color={getLabelColor(hex)}>
            {hex}
          </Text>
        </Touchable>
      ))}
      <Touchable
        label={t('insights.colors.copyAllLabel')}
        onPress={copyAllShades}
        style={tileStyle}
      >
        <Icon name="copy-outline" size={17} />
        <Text variant="caption">{t('insights.colors.copyAll')}</Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, padding: SPACING.md },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.tile
  },
  stepLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs }
});

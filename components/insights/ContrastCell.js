import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/theme';
import { getLabelColor } from '../../libs/color/contrast';
import { formatRatio, MIN_RATIOS, rateContrast } from '../../libs/insights/contrastRating';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function ContrastCell({ text, background, style, onPress }) {
  const { t } = useTranslation();
  const { ratio, level } = rateContrast(text.hex, background.hex);
  const isPassing = ratio >= MIN_RATIOS.aa;
  const label = t('insights.contrast.cellLabel', {
    text: text.label,
    background: background.label,
    ratio: formatRatio(ratio),
    level: t(`insights.contrast.levels.${level}`)
  });

  return (
    <Touchable label={label} onPress={onPress} style={[styles.cell, style]}>
      <Text variant="title" color={text.hex} style={styles.sample}>
        {t('insights.contrast.sample')}
      </Text>
      <Text
        variant="badge"
        color={getLabelColor(background.hex)}
        style={[styles.ratio, isPassing && styles.passingRatio]}
      >
        {formatRatio(ratio)}
        {isPassing && ` ${t(`insights.contrast.criteria.${level}`)}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  sample: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 24 },
  ratio: { fontFamily: FONTS.mono, letterSpacing: -0.5, textAlign: 'center' },
  passingRatio: { fontFamily: FONTS.monoSemibold }
});

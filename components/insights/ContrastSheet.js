import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatRatio, MIN_RATIOS, rateContrast } from '../../libs/insights/contrastRating';
import { listContrastFixes } from '../../libs/insights/listContrastFixes';
import Icon from '../common/Icon';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import ContrastFixRow from './ContrastFixRow';

function Criterion({ level, ratio }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPassing = ratio >= MIN_RATIOS[level];
  return (
    <View accessible style={[styles.criterion, { backgroundColor: colors.tile }]}>
      <Icon
        name={isPassing ? 'checkmark-circle' : 'close-circle'}
        color={isPassing ? 'success' : 'danger'}
      />
      <Text variant="smallHeadline">{t(`insights.contrast.criteria.${level}`)}</Text>
      <Text variant="caption" color="textSecondary">
        {isPassing
          ? t('insights.contrast.passes')
          : t('insights.contrast.needs', { ratio: MIN_RATIOS[level] })}
      </Text>
    </View>
  );
}

export default function ContrastSheet({ isVisible, pair, colors, onApplyFix, onClose }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const text = colors[pair.textIndex];
  const background = colors[pair.backgroundIndex];
  const { ratio } = rateContrast(text.hex, background.hex);
  const { level, fixes } = listContrastFixes(text.hex, background.hex);
  const levelTitle = t(`insights.contrast.criteria.${level}`);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('insights.contrast.ratio', { ratio: formatRatio(ratio, 2) })}
      subtitle={t('insights.contrast.pair', { text: text.label, background: background.label })}
      onClose={onClose}
    >
      <View
        aria-hidden
        style={[
          styles.sample,
          { backgroundColor: background.hex, borderColor: theme.colors.border }
        ]}
      >
        <Text variant="title" color={text.hex}>
          {t('insights.contrast.sampleHeadline')}
        </Text>
        <Text color={text.hex}>{t('insights.contrast.sampleBody')}</Text>
      </View>
      <View style={styles.criteria}>
        {Object.keys(MIN_RATIOS).map((key) => (
          <Criterion key={key} level={key} ratio={ratio} />
        ))}
      </View>
      {fixes.length > 0 && (
        <Section
          title={t('insights.contrast.fixTitle', { level: levelTitle })}
          style={styles.fixes}
        >
          {fixes.map((fix) => (
            <ContrastFixRow
              key={fix.part}
              fix={fix}
              onApply={() =>
                onApplyFix(fix.part === 'text' ? pair.textIndex : pair.backgroundIndex, fix.hex)
              }
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.strip },
  criteria: { flexDirection: 'row', gap: SPACING.sm },
  criterion: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile
  },
  fixes: { marginTop: SPACING.xs }
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { simulateColorVision } from '../../libs/color/colorVision';
import { listHexes } from '../../libs/color/hex';
import { findSimilarPairs } from '../../libs/insights/similarPairs';
import Badge from '../common/Badge';
import ColorDot from '../common/ColorDot';
import ColorStrip from '../common/ColorStrip';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const COLLAPSED_PAIR_COUNT = 3;

function SimilarPair({ first, second }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <ColorDot hex={first.hex} />
      <ColorDot hex={second.hex} style={styles.overlappingDot} />
      <Text variant="caption" color="textSecondary" style={styles.pairText}>
        {t('insights.vision.pair', { first: first.label, second: second.label })}
      </Text>
    </View>
  );
}

/** The palette under one simulation, and the pairs that become hard to tell apart. */
export default function SimulationRow({ colors, simulation }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hexes = listHexes(colors);
  const pairs = findSimilarPairs(hexes, simulation);
  const isCollapsed = !isExpanded && pairs.length > COLLAPSED_PAIR_COUNT + 1;
  const visiblePairs = isCollapsed ? pairs.slice(0, COLLAPSED_PAIR_COUNT) : pairs;
  const hiddenCount = pairs.length - visiblePairs.length;
  const title = t(`insights.vision.simulations.${simulation}`);

  return (
    <View style={styles.row}>
      <View style={[styles.line, styles.header]}>
        <Text role="heading" variant="smallLabel">
          {title}
        </Text>
        {pairs.length === 0 ? (
          <Badge tone="success" title={t('insights.vision.allDistinct')} />
        ) : (
          <Badge
            tone="warning"
            title={t('insights.vision.similarCount', { count: pairs.length })}
          />
        )}
      </View>
      <ColorStrip
        hexes={hexes.map((hex) => simulateColorVision(hex, simulation))}
        height={34}
        radius={RADIUS.tile}
      />
      {visiblePairs.map(({ firstIndex, secondIndex }) => (
        <SimilarPair
          key={`${firstIndex}-${secondIndex}`}
          first={colors[firstIndex]}
          second={colors[secondIndex]}
        />
      ))}
      {isCollapsed && (
        <Touchable
          label={t('insights.vision.showMoreLabel', { count: hiddenCount, simulation: title })}
          onPress={() => setIsExpanded(true)}
          style={[styles.line, styles.showMore]}
        >
          <Text variant="section">{t('insights.vision.showMore', { count: hiddenCount })}</Text>
          <Icon name="chevron-down" size={14} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  overlappingDot: { marginLeft: -SPACING.md },
  pairText: { flex: 1 },
  showMore: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.sm }
});

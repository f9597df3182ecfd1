import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { DEFICIENCIES, simulateColorVision } from '../../libs/color/colorVision';
import { listHexes } from '../../libs/color/hex';
import Button from '../common/Button';
import ColorStrip from '../common/ColorStrip';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

function Comparison({ titles, hexLists, height }) {
  return (
    <View style={styles.comparison}>
      <View style={styles.sides}>
        {titles.map((title) => (
          <Text key={title} variant="section" color="textSecondary" style={styles.side}>
            {title}
          </Text>
        ))}
      </View>
      <View style={styles.sides}>
        {hexLists.map((hexes, index) => (
          <ColorStrip
            key={index}
            hexes={hexes}
            height={height}
            radius={RADIUS.tile}
            style={styles.side}
          />
        ))}
      </View>
    </View>
  );
}

function Change({ name, before, after }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('insights.repair.changeLabel', { name, before, after })}
      style={styles.change}
    >
      <ColorStrip hexes={[before, after]} height={24} radius={SPACING.sm} style={styles.swatch} />
      <Text variant="smallLabel" style={styles.name}>
        {name}
      </Text>
      <View style={styles.values}>
        <Text variant="rgb" color="textSecondary">
          {before}
        </Text>
        <Icon name="arrow-forward" size={12} color="textSecondary" />
        <Text variant="rgb">{after}</Text>
      </View>
    </View>
  );
}

export default function RepairSheet({ isVisible, colors, repairedHexes, onConfirm, onClose }) {
  const { t } = useTranslation();
  const hexLists = [listHexes(colors), repairedHexes];
  const changes = colors
    .map(({ name, hex }, index) => ({ name, before: hex, after: repairedHexes[index] }))
    .filter(({ before, after }) => before !== after);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('insights.repair.title')}
      subtitle={t('insights.repair.summary', { count: changes.length })}
      footer={<Button title={t('common.openInEditor')} onPress={onConfirm} />}
      onClose={onClose}
    >
      <Comparison
        titles={[t('insights.repair.before'), t('insights.repair.after')]}
        hexLists={hexLists}
        height={64}
      />
      {DEFICIENCIES.map((deficiency) => (
        <Comparison
          key={deficiency}
          titles={[t(`insights.vision.simulations.${deficiency}`)]}
          hexLists={hexLists.map((hexes) =>
            hexes.map((hex) => simulateColorVision(hex, deficiency))
          )}
          height={30}
        />
      ))}
      <View style={styles.changes}>
        {changes.map((change, index) => (
          <Change key={index} {...change} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: SPACING.xs },
  sides: { flexDirection: 'row', gap: SPACING.md },
  side: { flex: 1 },
  changes: { gap: SPACING.sm, marginTop: SPACING.sm },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  values: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 40 },
  name: { flexGrow: 1, flexBasis: 80 }
});

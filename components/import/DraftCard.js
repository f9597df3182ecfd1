import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_COLOR_COUNT } from '../../constants/palette';
import { RADIUS, SPACING } from '../../constants/theme';
import { listHexes } from '../../libs/color/hex';
import Badge from '../common/Badge';
import Card from '../common/Card';
import ColorStrip from '../common/ColorStrip';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** One of several palettes in a review, as a checkbox. */
export default function DraftCard({ draft, isSelected, onToggle }) {
  const { t } = useTranslation();
  const hexes = listHexes(draft.colors);
  const details =
    hexes.length < MIN_COLOR_COUNT
      ? t('import.opensEditor')
      : t('common.colorCount', { count: hexes.length });
  const label = [draft.name, details, draft.isApproximate && t('import.approximate')]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable role="checkbox" label={label} aria-checked={isSelected} onPress={onToggle}>
      <Card style={styles.card}>
        <ColorStrip hexes={hexes} height={64} radius={RADIUS.tile} />
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="headline">{draft.name}</Text>
            <View style={styles.details}>
              <Text variant="caption" color="textSecondary">
                {details}
              </Text>
              {draft.isApproximate && <Badge tone="warning" title={t('import.approximate')} />}
            </View>
          </View>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  texts: { flex: 1, gap: 2, paddingLeft: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm }
});

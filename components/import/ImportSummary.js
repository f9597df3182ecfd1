import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_COLOR_COUNT } from '../../constants/palette';
import { SPACING } from '../../constants/theme';
import Notice from '../common/Notice';
import Text from '../common/Text';

const MAX_LISTED_VALUE_COUNT = 4;

function formatValues(values) {
  const listedValues = values.slice(0, MAX_LISTED_VALUE_COUNT).join(', ');
  return values.length > MAX_LISTED_VALUE_COUNT ? `${listedValues}…` : listedValues;
}

/** What was found and what to know about it. `action` is an element beside the count. */
export default function ImportSummary({ groups, subtitle, action }) {
  const { t } = useTranslation();
  const colors = groups.flatMap((group) => group.colors);
  const skippedValues = groups.flatMap((group) => group.skippedValues ?? []);

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {t('import.found', { count: colors.length })}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {skippedValues.length > 0 && (
        <Notice
          tone="warning"
          message={t('import.notices.skipped', {
            count: skippedValues.length,
            values: formatValues(skippedValues)
          })}
        />
      )}
      {colors.some((color) => color.isApproximate) && (
        <Notice tone="warning" message={t('import.notices.approximate')} />
      )}
      {groups.some((group) => group.colors.length > MAX_COLOR_COUNT) && (
        <Notice message={t('import.notices.split', { maximum: MAX_COLOR_COUNT })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, paddingHorizontal: SPACING.xs }
});

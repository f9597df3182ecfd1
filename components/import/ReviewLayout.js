import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { COLUMN_GAP, usePageColumns } from '../../hooks/usePageColumns';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import Screen from '../common/Screen';

/** Lists `drafts` between `summary` and `footer`, or beside both on a wide page. */
export default function ReviewLayout({ summary, footer, drafts, renderDraft, children }) {
  const { t } = useTranslation();
  const { paddingLeft, paddingRight } = usePagePadding();
  const paddingBottom = useTabBarInset();
  const { isWide, columnWidth } = usePageColumns();
  const listPadding = isWide ? { paddingRight, paddingBottom } : { paddingLeft, paddingRight };

  return (
    <Screen
      title={t('import.title')}
      isScrollable={false}
      footer={!isWide && footer}
      contentStyle={styles.columns}
    >
      {isWide && (
        <View
          style={[
            styles.sideColumn,
            { width: columnWidth, marginLeft: paddingLeft, paddingBottom }
          ]}
        >
          <ScrollView alwaysBounceVertical={false}>{summary}</ScrollView>
          {footer}
        </View>
      )}
      <FlatList
        data={drafts}
        ListHeaderComponent={isWide ? null : summary}
        renderItem={({ item }) => renderDraft(item)}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={[styles.listContent, listPadding]}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  sideColumn: { gap: SPACING.sm, paddingTop: SPACING.xs },
  list: { flex: 1 },
  listContent: { gap: SPACING.md, paddingTop: SPACING.xs }
});

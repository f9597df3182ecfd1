import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { COLUMN_GAP, usePageColumns } from '../../hooks/usePageColumns';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTabBarInset } from '../../hooks/useTabBarInset';

/** Scrolls its two children, which are side by side on a wide page and stacked on a narrow one. */
export default function ColumnPage({ hasFooter = false, children }) {
  const pagePadding = usePagePadding();
  const bottomInset = useTabBarInset();
  const { isWide, columnWidth } = usePageColumns();
  const paddingBottom = hasFooter ? SPACING.xs : bottomInset;

  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        isWide && styles.widePage,
        pagePadding,
        { paddingBottom }
      ]}
    >
      {Children.map(children, (child) => (
        <View style={{ width: columnWidth }}>{child}</View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: COLUMN_GAP, paddingTop: SPACING.sm },
  widePage: { flexDirection: 'row' }
});

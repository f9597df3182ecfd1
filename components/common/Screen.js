import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useTheme } from '../../hooks/useTheme';
import { usePane } from '../../hooks/useWindowLayout';
import ScreenHeader from './ScreenHeader';

/**
 * A page: header, fixed `toolbar`, scrolling `children` and fixed `footer`, all clear of the safe
 * area, the tab bar and the keyboard. With `isScrollable={false}` the children fill the rest
 * without padding; a list then pads itself with usePagePadding and useTabBarInset.
 */
export default function Screen({
  title,
  headerRight,
  onBack,
  toolbar,
  footer,
  isScrollable = true,
  contentStyle,
  children
}) {
  const { colors } = useTheme();
  const pane = usePane();
  const insets = useSafeAreaInsets();
  const pagePadding = usePagePadding();
  const bottomInset = useTabBarInset();
  const contentPadding = { ...pagePadding, paddingBottom: footer ? SPACING.lg : bottomInset };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={pane.y}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top + SPACING.md }
      ]}
    >
      <ScreenHeader title={title} headerRight={headerRight} onBack={onBack} style={pagePadding} />
      {toolbar && <View style={[styles.toolbar, pagePadding]}>{toolbar}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentPadding, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, pagePadding, { paddingBottom: bottomInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md }
});

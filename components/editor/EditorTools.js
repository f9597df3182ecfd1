import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_COLOR_COUNT } from '../../constants/palette';
import { SPACING } from '../../constants/theme';
import { canAddRow } from '../../libs/editor/draft';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import HistoryButtons from './HistoryButtons';

/** Undo, redo, the color count and Add, for a horizontal bar. */
export default function EditorTools({ editor }) {
  const { t } = useTranslation();
  const colorCount = editor.draft.rows.length;
  return (
    <>
      <HistoryButtons history={editor.history} />
      <View style={styles.counter}>
        <Text
          accessibilityLiveRegion="polite"
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.count}
        >
          {t('editor.rows.count', { colorCount, maxColorCount: MAX_COLOR_COUNT })}
        </Text>
        {canAddRow(editor.draft) && (
          <IconButton
            icon="add"
            size={24}
            color="background"
            background="text"
            label={t('editor.rows.add')}
            onPress={editor.addColor}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The width stays when Add is hidden, so no other control moves under a repeated tap.
  counter: { flexDirection: 'row', alignItems: 'center', minWidth: 112 },
  count: { flexGrow: 1, paddingHorizontal: SPACING.sm, textAlign: 'center' }
});

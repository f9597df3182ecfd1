import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { PaneContext, usePane } from '../../hooks/useWindowLayout';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import ColorPicker from './ColorPicker';

const LANDSCAPE_WIDTH = 372;

/** In landscape the sheet is as tall as the pane, so it opens at the side of the colors. */
function useSheetPane(isLandscape) {
  const pane = usePane();
  const rightMargin = useSafeAreaInsets().right + SPACING.sm;
  return useMemo(() => {
    if (!isLandscape) return pane;
    const width = Math.min(LANDSCAPE_WIDTH, pane.width - rightMargin);
    return { ...pane, x: pane.x + pane.width - rightMargin - width, width };
  }, [isLandscape, pane, rightMargin]);
}

/**
 * A ColorPicker for `hex` over an undimmed screen. `onInsetChange(inset)` reports how much of the
 * pane's height the open sheet hides, from the bottom.
 */
export default function ColorPickerSheet({ hex, onChange, onInsetChange, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const { isShort, isLandscape } = usePaneShape();
  const sheetPane = useSheetPane(isLandscape);
  const [model, setModel] = useState('hsv');

  const compactDoneButton = (
    <IconButton
      icon="checkmark"
      color="onAccent"
      background="accent"
      label={t('common.done')}
      onPress={onClose}
      style={styles.compactDone}
    />
  );
  return (
    <PaneContext value={sheetPane}>
      <Sheet
        {...sheetProps}
        label={t('editor.picker.label')}
        hasBackdrop={false}
        footer={!isShort && <Button title={t('common.done')} onPress={onClose} />}
        onHeightChange={(height) => onInsetChange(isLandscape ? 0 : height)}
        onClose={onClose}
      >
        <ColorPicker
          initialHex={hex}
          model={model}
          trailing={isShort && compactDoneButton}
          onModelChange={setModel}
          onChange={onChange}
        />
      </Sheet>
    </PaneContext>
  );
}

const styles = StyleSheet.create({
  compactDone: { width: SIZES.button, height: SIZES.button }
});

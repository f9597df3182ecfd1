import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import {
  COLOR_MODELS,
  createSelection,
  getCoordinates,
  setChannels
} from '../../libs/editor/colorModels';
import ColorStrip from '../common/ColorStrip';
import SegmentedControl from '../common/SegmentedControl';
import Touchable from '../common/Touchable';
import ChannelSliders from './ChannelSliders';
import HexField from './HexField';
import WheelPanel, { WHEEL_SIZE } from './WheelPanel';

/**
 * Starts at `initialHex`, and calls `onChange(hex)` only in response to user input.
 * `trailing` is an element beside the hex field.
 */
export default function ColorPicker({ initialHex, model, trailing, onModelChange, onChange }) {
  const { t } = useTranslation();
  const [originalHex] = useState(initialHex);
  const [selection, setSelection] = useState(() => createSelection(initialHex));

  function updateSelection(nextSelection) {
    setSelection(nextSelection);
    onChange(nextSelection.hex);
  }

  const Panel = model === 'hsv' ? WheelPanel : ChannelSliders;
  const modelOptions = Object.keys(COLOR_MODELS).map((value) => ({
    value,
    title: t(`editor.picker.${value}`)
  }));
  return (
    <>
      <View style={styles.entryRow}>
        <Touchable
          label={t('editor.picker.restore', { hex: originalHex })}
          onPress={() => updateSelection(createSelection(originalHex))}
          style={trailing ? styles.narrowComparison : styles.comparison}
        >
          <ColorStrip
            hexes={[originalHex, selection.hex]}
            height={SIZES.button}
            radius={RADIUS.tile}
          />
        </Touchable>
        <HexField hex={selection.hex} onChange={(hex) => updateSelection(createSelection(hex))} />
        {trailing}
      </View>
      <SegmentedControl
        label={t('editor.picker.model')}
        options={modelOptions}
        value={model}
        onChange={onModelChange}
      />
      <View style={styles.panel}>
        <Panel
          model={model}
          coordinates={getCoordinates(selection, model)}
          hex={selection.hex}
          onChange={(patch) => updateSelection(setChannels(selection, model, patch))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  entryRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  comparison: { width: 72 },
  narrowComparison: { width: SIZES.button },
  // Every tab has the wheel's height, so the sheet does not move when the tab changes.
  panel: { minHeight: WHEEL_SIZE, justifyContent: 'space-between' }
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { isNeutralBase } from '../../libs/color/harmonySchemes';
import { convertHexToOklch } from '../../libs/color/oklch';
import { canRegenerate } from '../../libs/editor/generation';
import Button from '../common/Button';
import Notice from '../common/Notice';
import HistoryButtons from '../editor/HistoryButtons';
import BaseColorButton from './BaseColorButton';
import HarmonyPicker from './HarmonyPicker';
import ToolGroup from './ToolGroup';

/** On a short pane, which scrolls, the actions come first so that they stay beside the preview. */
export default function GenerateControls({ generator, onPickBaseColor, onSave }) {
  const { t } = useTranslation();
  const { isNarrow, isShort } = usePaneShape();
  const { baseColor, harmony } = generator.generation;

  const actions = (
    <View style={styles.actions}>
      <ToolGroup>
        <HistoryButtons history={generator.history} />
      </ToolGroup>
      <Button
        variant="secondary"
        icon={isNarrow ? null : 'shuffle'}
        title={t('editor.generate.regenerate')}
        isDisabled={!canRegenerate(generator.generation)}
        onPress={generator.regenerateColors}
        style={styles.regenerate}
      />
      <Button title={t('common.save')} onPress={onSave} style={styles.save} />
    </View>
  );
  return (
    <View style={styles.controls}>
      {isShort && actions}
      <View style={styles.settings}>
        <BaseColorButton hex={baseColor} onPress={onPickBaseColor} />
        {isNeutralBase(convertHexToOklch(baseColor)) && (
          <Notice message={t('editor.generate.neutralBase')} />
        )}
        <HarmonyPicker harmony={harmony} baseColor={baseColor} onChange={generator.selectHarmony} />
      </View>
      {!isShort && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  settings: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  regenerate: { flexGrow: 1, paddingHorizontal: SPACING.md },
  save: { flexGrow: 2, paddingHorizontal: SPACING.sm }
});

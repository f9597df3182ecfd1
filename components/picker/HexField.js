import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { showErrorToast } from '../../hooks/toast';
import { useContainer } from '../../hooks/useContainer';
import { createEntry, editEntry, submitEntry } from '../../libs/editor/colorEntry';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

/** Shows `hex`, and calls `onChange(hex)` when the typed or pasted text gives another color. */
export default function HexField({ hex, onChange }) {
  const { t } = useTranslation();
  const { clipboard } = useContainer().services;
  const [entry, setEntry] = useState(() => createEntry(hex));
  if (entry.hex !== hex) setEntry(createEntry(hex));

  function updateEntry(nextEntry) {
    setEntry(nextEntry);
    if (nextEntry.hex !== hex) onChange(nextEntry.hex);
  }

  async function pasteColor() {
    try {
      updateEntry(submitEntry(editEntry(entry, await clipboard.readText())));
    } catch {
      showErrorToast(t('editor.picker.pasteFailed'));
    }
  }

  return (
    <TextField
      label={t('editor.picker.hexField')}
      isLabelVisible={false}
      value={entry.text}
      error={entry.isInvalid ? t('editor.picker.invalid') : null}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      onChangeText={(text) => updateEntry(editEntry(entry, text))}
      onBlur={() => setEntry(submitEntry)}
      trailing={
        <IconButton
          icon="clipboard-outline"
          size={20}
          color="textSecondary"
          label={t('editor.picker.paste')}
          onPress={pasteColor}
        />
      }
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { fontFamily: TYPOGRAPHY.hex.fontFamily, fontSize: TYPOGRAPHY.hex.fontSize }
});

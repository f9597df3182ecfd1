import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/palette';
import { SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { getNameError, normalizeName } from '../../libs/palette/names';
import Button from '../common/Button';
import TextField from '../common/TextField';

/** A name field and its button. `onSubmit` receives a valid name, or '' when `isOptional`. */
export default function NameForm({
  label,
  initialName,
  placeholder,
  submitTitle,
  isOptional = false,
  isBusy,
  onSubmit
}) {
  const { t } = useTranslation();
  // Above a landscape keyboard there is room for one line, so the button goes beside the field.
  const { isLandscape } = usePaneShape();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const name = normalizeName(text);
  const errorCode = isOptional && name === '' ? null : getNameError(name);
  const isErrorVisible = errorCode === 'tooLong' || (errorCode !== null && wasSubmitted);

  function submitName() {
    setWasSubmitted(true);
    if (errorCode === null) onSubmit(name);
  }

  return (
    <View style={[styles.form, isLandscape && styles.inlineForm]}>
      <TextField
        label={label}
        isLabelVisible={!isLandscape}
        value={text}
        placeholder={placeholder}
        error={
          isErrorVisible ? t(`editor.name.${errorCode}`, { maxLength: MAX_NAME_LENGTH }) : null
        }
        autoFocus
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
        style={isLandscape && styles.inlineField}
      />
      <Button title={submitTitle} isBusy={isBusy} onPress={submitName} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  inlineForm: { flexDirection: 'row', alignItems: 'flex-start' },
  inlineField: { flex: 1 }
});

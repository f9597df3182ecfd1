import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, SIZES, SPACING } from '../../constants/theme';
import { showErrorToast } from '../../hooks/toast';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useContainer } from '../../hooks/useContainer';
import { CODE_LENGTH, parseCode } from '../../libs/sync/signInInput';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Text from '../common/Text';
import TextField from '../common/TextField';
import StepIntro from './StepIntro';

/** `form` comes from useSignIn. */
export default function CodeStep({ form }) {
  const { t } = useTranslation();
  const { clipboard } = useContainer().services;
  const seconds = form.secondsUntilResend;
  useBackHandler(true, form.returnToEmail);

  async function pasteCode() {
    const code = parseCode(await clipboard.readText().catch(() => ''));
    if (code.length === CODE_LENGTH) form.changeCode(code);
    else showErrorToast(t('sync.signIn.nothingToPaste'));
  }

  return (
    <>
      <StepIntro
        title={t('sync.signIn.codeTitle')}
        message={t('sync.signIn.codeMessage', { email: form.recipient })}
      />
      {/* No maxLength: it would truncate a pasted "123 456" before it is parsed. */}
      <TextField
        autoFocus
        label={t('sync.signIn.codeLabel')}
        placeholder={'·'.repeat(CODE_LENGTH)}
        value={form.code}
        error={form.fieldError}
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={1.2}
        trailing={
          <Button isCompact variant="plain" title={t('sync.signIn.paste')} onPress={pasteCode} />
        }
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
        fieldStyle={styles.field}
        inputStyle={styles.input}
      />
      {form.formError && <Notice tone="error" message={form.formError} />}
      <View style={styles.resend}>
        {seconds > 0 ? (
          <Text variant="small" color="textSecondary">
            {t('sync.signIn.resendIn', { seconds })}
          </Text>
        ) : (
          <Button
            isCompact
            variant="secondary"
            title={t('sync.signIn.resend')}
            isBusy={form.runningAction === 'send'}
            onPress={form.resendCode}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 60, paddingLeft: SPACING.lg },
  input: { fontFamily: FONTS.monoSemibold, fontSize: 28, letterSpacing: SPACING.sm },
  resend: { alignItems: 'center', justifyContent: 'center', minHeight: SIZES.touchTarget }
});

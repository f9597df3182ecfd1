import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import Button from '../common/Button';
import Notice from '../common/Notice';
import TextField from '../common/TextField';
import StepIntro from './StepIntro';

/** `form` comes from useSignIn. */
export default function EmailStep({ form }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  return (
    <>
      <StepIntro title={t('sync.signIn.emailTitle')} message={t('sync.signIn.emailMessage')} />
      <TextField
        autoFocus
        label={t('sync.signIn.emailLabel')}
        placeholder={t('sync.signIn.emailPlaceholder')}
        value={form.emailText}
        error={form.fieldError}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
        onChangeText={form.changeEmail}
        onSubmitEditing={form.submitEmail}
      />
      {form.formError && <Notice tone="error" message={form.formError} />}
      <Button
        isCompact
        variant="plain"
        icon="shield-checkmark-outline"
        title={t('sync.signIn.privacy')}
        onPress={() => openScreen(ROUTES.privacy)}
      />
    </>
  );
}

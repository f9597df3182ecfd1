import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import CodeStep from '../components/sync/CodeStep';
import EmailStep from '../components/sync/EmailStep';
import OwnerConflictStep from '../components/sync/OwnerConflictStep';
import { usePaneShape } from '../hooks/usePaneShape';
import { useSignIn } from '../hooks/useSignIn';
import { useSyncStore } from '../hooks/useStores';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { isShort } = usePaneShape();
  const form = useSignIn();
  const isSignedIn = useSyncStore((state) => state.user !== null);

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  if (form.ownerConflict) {
    return <OwnerConflictStep conflict={form.ownerConflict} onCancel={form.returnToEmail} />;
  }

  const isCodeStep = form.recipient !== null;
  const submitButton = (
    <Button
      isCompact={isShort}
      title={t(isCodeStep ? 'sync.signIn.verify' : 'sync.signIn.sendCode')}
      isBusy={form.runningAction === (isCodeStep ? 'verify' : 'send')}
      onPress={isCodeStep ? form.submitCode : form.submitEmail}
    />
  );
  // A short pane has no room for a footer between the field and the keyboard.
  return (
    <Screen
      title={t('sync.signIn.title')}
      headerRight={isShort && submitButton}
      footer={!isShort && submitButton}
      onBack={isCodeStep ? form.returnToEmail : undefined}
    >
      {isCodeStep ? <CodeStep form={form} /> : <EmailStep form={form} />}
    </Screen>
  );
}

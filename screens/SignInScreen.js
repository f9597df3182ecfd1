import { useEffect } from 'react';
import CodeStep from '../components/sync/CodeStep';
import EmailStep from '../components/sync/EmailStep';
import OwnerConflictStep from '../components/sync/OwnerConflictStep';
import { useSignIn } from '../hooks/useSignIn';
import { useSyncStore } from '../hooks/useStores';

export default function SignInScreen({ navigation }) {
  const form = useSignIn();
  const isSignedIn = useSyncStore((state) => state.user !== null);

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  if (form.ownerConflict) {
    return <OwnerConflictStep conflict={form.ownerConflict} onCancel={form.returnToEmail} />;
  }
  return form.recipient ? <CodeStep form={form} /> : <EmailStep form={form} />;
}

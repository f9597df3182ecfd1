import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAccountAction } from '../../hooks/useAccountAction';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import StepIntro from './StepIntro';

/** Asks what to do with the records of the previous account. `conflict` comes from `signIn`. */
export default function OwnerConflictStep({ conflict, onCancel }) {
  const { t } = useTranslation();
  const { runningAction, failure, runAction } = useAccountAction();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { previousEmail, email, unsyncedCount } = conflict;
  const consequence = t('sync.conflict.unsynced', { count: unsyncedCount, previousEmail });

  // Leaving by any route, including the back gesture or a link, cancels the sign-in.
  useEffect(() => conflict.cancelSignIn, [conflict]);

  function confirmRemoval() {
    setIsConfirmingRemoval(false);
    runAction('remove', conflict.removeRecords);
  }

  return (
    <Screen title={t('sync.signIn.title')} onBack={onCancel}>
      <StepIntro
        title={t('sync.conflict.title')}
        message={t('sync.conflict.message', { previousEmail, email })}
      />
      {failure && <Notice tone="error" message={failure.message} />}
      <Notice tone={unsyncedCount > 0 ? 'warning' : 'info'} message={consequence} />
      <View style={styles.buttons}>
        <Button
          title={t('sync.conflict.add')}
          isBusy={runningAction === 'add'}
          onPress={() => runAction('add', conflict.addRecords)}
        />
        <Button
          variant="destructive"
          title={t('sync.conflict.remove')}
          isBusy={runningAction === 'remove'}
          onPress={() => setIsConfirmingRemoval(true)}
        />
        <Button isCompact variant="plain" title={t('common.cancel')} onPress={onCancel} />
      </View>
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title={t('sync.conflict.confirmTitle')}
        message={consequence}
        confirmTitle={t('sync.conflict.confirm')}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: 'auto' }
});

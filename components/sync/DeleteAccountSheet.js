import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/toast';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useSyncStore } from '../../hooks/useStores';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

export default function DeleteAccountSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const isSignedIn = useSyncStore((state) => state.user !== null);
  const deleteAccount = useSyncStore((state) => state.deleteAccount);
  const { runningAction, failure, runAction, clearFailure } = useAccountAction();

  function closeSheet() {
    clearFailure();
    onClose();
  }

  function confirmDeletion() {
    runAction('delete', async () => {
      await deleteAccount();
      showToast({ message: t('sync.deleteAccount.done') });
      onClose();
    });
  }

  const isDeleting = runningAction !== null;
  const buttons = (
    <>
      <Button
        title={t('sync.deleteAccount.confirm')}
        isBusy={isDeleting}
        isDisabled={!isSignedIn}
        onPress={confirmDeletion}
      />
      <Button
        variant="secondary"
        title={t('common.cancel')}
        isDisabled={isDeleting}
        onPress={closeSheet}
      />
    </>
  );
  return (
    // The request cannot be taken back, so the sheet stays until it can show the result.
    <Sheet
      isVisible={isVisible || isDeleting || failure !== null}
      title={t('sync.deleteAccount.title')}
      footer={buttons}
      onClose={closeSheet}
    >
      {failure && <Notice tone="error" message={failure.message} />}
      <Text color="textSecondary">{t('sync.deleteAccount.message')}</Text>
    </Sheet>
  );
}

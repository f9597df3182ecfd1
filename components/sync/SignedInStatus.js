import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { showErrorToast, showToast } from '../../hooks/toast';
import { useNow } from '../../hooks/useNow';
import { useSyncStore } from '../../hooks/useStores';
import { getElapsedTime, getSyncStatus } from '../../libs/sync/syncStatus';
import Button from '../common/Button';
import Notice from '../common/Notice';
import StatusRow from './StatusRow';

const CLOCK_INTERVAL_MS = 10_000;
const STATUS_STYLES = {
  synced: { icon: 'cloud-done', tone: 'success' },
  syncing: { icon: 'cloud-upload', tone: 'neutral' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  error: { icon: 'alert-circle', tone: 'error' }
};

export default function SignedInStatus({ email }) {
  const { t } = useTranslation();
  const sync = useSyncStore((state) => state);
  const now = useNow(CLOCK_INTERVAL_MS);
  const status = getSyncStatus(sync);
  // The notice stays during a retry, so that the rows below it do not move.
  const hasError = getSyncStatus({ ...sync, isSyncing: false }) === 'error';

  function getStatusLine() {
    if (status !== 'synced')
      return t(`sync.status.${status}`, { changeCount: sync.pendingChanges });
    const { unit, count } = getElapsedTime(now - Date.parse(sync.lastSuccessAt));
    return t(`sync.status.synced.${unit}`, { count });
  }

  function getErrorMessage() {
    if (!sync.failureKind) return t('sync.errors.rejected', { count: sync.rejectedChanges });
    return t([`sync.errors.${sync.failureKind}`, 'sync.errors.server']);
  }

  async function signOut() {
    try {
      await sync.signOut();
      showToast({ message: t('sync.signedOutToast') });
    } catch {
      showErrorToast(t('sync.signOutFailed'));
    }
  }

  return (
    <>
      <StatusRow {...STATUS_STYLES[status]} title={getStatusLine()} subtitle={email} />
      <View style={styles.buttons}>
        <Button
          isCompact
          icon="sync-outline"
          title={t('sync.syncNow')}
          isBusy={sync.isSyncing}
          onPress={sync.syncNow}
          style={styles.primaryButton}
        />
        <Button isCompact variant="secondary" title={t('sync.signOut')} onPress={signOut} />
      </View>
      {hasError && <Notice tone="warning" message={getErrorMessage()} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  primaryButton: { flexGrow: 1 }
});

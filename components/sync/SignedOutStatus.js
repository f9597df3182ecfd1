import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSyncStore } from '../../hooks/useStores';
import Button from '../common/Button';
import StatusRow from './StatusRow';

const STATUSES = {
  notConfigured: { icon: 'cloud-offline-outline', canSignIn: false },
  restoring: { icon: 'cloud-outline', canSignIn: false },
  expired: { icon: 'key', tone: 'warning', canSignIn: true },
  signedOut: { icon: 'cloud-outline', canSignIn: true }
};

function selectStatus({ isConfigured, isRestoring, hasSessionExpired }) {
  if (!isConfigured) return 'notConfigured';
  if (isRestoring) return 'restoring';
  return hasSessionExpired ? 'expired' : 'signedOut';
}

export default function SignedOutStatus() {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const status = useSyncStore(selectStatus);
  const { icon, tone, canSignIn } = STATUSES[status];
  return (
    <>
      <StatusRow
        icon={icon}
        tone={tone}
        title={t(`sync.${status}.title`)}
        subtitle={t(`sync.${status}.subtitle`)}
      />
      {canSignIn && (
        <Button
          isCompact
          title={t('sync.signIn.title')}
          onPress={() => openScreen(ROUTES.signIn)}
        />
      )}
    </>
  );
}

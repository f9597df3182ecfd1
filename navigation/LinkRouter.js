import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ConfirmSheet from '../components/common/ConfirmSheet';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useContainer } from '../hooks/useContainer';
import { isDraftDiscardedByLink, openLink } from './linkActions';

/** Opens each pending link once. It asks first when the link would discard a draft. */
export default function LinkRouter() {
  const { t } = useTranslation();
  const container = useContainer();
  const navigation = useAppNavigation();
  const link = useStore(container.linkStore, (state) => state.pendingLinks[0]);
  const drafts = useStore(container.openDraftStore, (state) => state.entries);
  const needsConfirmation =
    Boolean(link) && drafts.some((draft) => isDraftDiscardedByLink(draft, link));

  const dismissLink = () => container.linkStore.getState().removeLink(link);

  function followLink() {
    dismissLink();
    for (const sheet of container.openSheetStore.getState().entries) sheet.close();
    openLink(link, { container, navigation, t });
  }

  const handleLinkReady = useEffectEvent(followLink);
  useEffect(() => {
    if (link && !needsConfirmation) handleLinkReady();
  }, [link, needsConfirmation]);

  return (
    <ConfirmSheet
      isVisible={needsConfirmation}
      title={t('links.discard.title')}
      message={t('links.discard.message')}
      confirmTitle={t('links.discard.confirm')}
      cancelTitle={t('common.keepEditing')}
      onConfirm={followLink}
      onClose={dismissLink}
    />
  );
}

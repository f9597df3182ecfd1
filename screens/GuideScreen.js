import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import DeleteAccountSheet from '../components/sync/DeleteAccountSheet';
import SyncCard from '../components/sync/SyncCard';
import { HELP_TOPICS } from '../constants/help';
import { ROUTES } from '../constants/routes';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSyncStore } from '../hooks/useStores';

export default function GuideScreen() {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const isSignedIn = useSyncStore((state) => state.user !== null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Screen title={t('guide.title')}>
      <Section title={t('sync.title')}>
        <SyncCard />
      </Section>
      <Section title={t('guide.help')}>
        <Card isList>
          {Object.entries(HELP_TOPICS).map(([topic, { icon }]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`guide.topics.${topic}.title`)}
              subtitle={t(`guide.topics.${topic}.subtitle`)}
              trailingIcon="chevron-forward"
              onPress={() => openScreen(ROUTES.help, { topic })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('guide.about')}>
        <Card isList>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('guide.privacy.title')}
            trailingIcon="chevron-forward"
            onPress={() => openScreen(ROUTES.privacy)}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('guide.credits.title')}
            trailingIcon="chevron-forward"
            onPress={() => openScreen(ROUTES.credits)}
          />
        </Card>
      </Section>
      {isSignedIn && (
        <Section title={t('sync.deleteAccount.section')}>
          <Card isList>
            <ListRow
              icon="trash-outline"
              color="danger"
              title={t('sync.deleteAccount.action')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </Card>
        </Section>
      )}
      <DeleteAccountSheet
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import HelpTip from '../components/guide/HelpTip';
import { HELP_TOPICS } from '../constants/help';
import { ROUTES } from '../constants/routes';
import { useAppNavigation } from '../hooks/useAppNavigation';

export default function HelpScreen({ route }) {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { topic } = route.params;
  const footer = topic === 'widgets' && (
    <Button title={t('guide.openWidgets')} onPress={() => openScreen(ROUTES.widgets)} />
  );
  return (
    <Screen title={t(`guide.topics.${topic}.title`)} footer={footer}>
      {HELP_TOPICS[topic].tips.map((tip) => (
        <HelpTip key={tip} tip={tip} />
      ))}
    </Screen>
  );
}

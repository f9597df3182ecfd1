import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';

/** The icon of each item, by section. Keep the texts in step with server/openapi.yaml. */
const SECTIONS = {
  sync: {
    email: 'mail-outline',
    palettes: 'color-palette-outline',
    likes: 'heart-outline',
    photos: 'image-outline',
    address: 'globe-outline'
  },
  crashes: { stack: 'bug-outline', device: 'phone-portrait-outline', installation: 'dice-outline' }
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('guide.privacy.title')}>
      <Notice tone="success" message={t('guide.privacy.summary')} />
      {Object.entries(SECTIONS).map(([section, icons]) => (
        <Section
          key={section}
          title={t(`guide.privacy.${section}.title`)}
          footnote={t(`guide.privacy.${section}.footnote`)}
        >
          <Card isList>
            {Object.entries(icons).map(([item, icon]) => (
              <ListRow
                key={item}
                icon={icon}
                title={t(`guide.privacy.items.${item}.title`)}
                subtitle={t(`guide.privacy.items.${item}.text`)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

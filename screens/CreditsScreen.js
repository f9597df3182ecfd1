import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import CreditRow from '../components/guide/CreditRow';
import LicenseRow from '../components/guide/LicenseRow';
import { DATA_CREDITS, LICENSE_NOTICES } from '../constants/dataCredits';
import softwareCredits from '../constants/softwareCredits.json';

const { fonts, icons, libraries, licenseNotices } = softwareCredits;
const CREDITS_BY_SECTION = { data: DATA_CREDITS, fonts, icons, libraries };
const NOTICES_BY_LICENSE = { ...LICENSE_NOTICES, ...licenseNotices };

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('guide.credits.title')}>
      {Object.entries(CREDITS_BY_SECTION).map(([section, credits]) => (
        <Section key={section} title={t(`guide.credits.${section}`)}>
          <Card isList>
            {credits.map((credit) => (
              <CreditRow key={credit.title} {...credit} />
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t('guide.credits.licenses')}>
        <Card isList>
          {Object.entries(NOTICES_BY_LICENSE).map(([license, notice]) => (
            <LicenseRow key={license} license={license} notice={notice} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

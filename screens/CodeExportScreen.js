import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import ChipGroup from '../components/export/ChipGroup';
import CodeActions from '../components/export/CodeActions';
import CodePreview from '../components/export/CodePreview';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePalette } from '../hooks/usePalette';
import { CODE_FORMATS } from '../libs/formats/code/codeFormats';

export default function CodeExportScreen({ route }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const palette = usePalette(route.params.paletteId);
  const [formatId, setFormatId] = useState('css');

  if (!palette) {
    return (
      <Screen title={t('export.formats.code')}>
        <EmptyState
          title={t('export.code.paletteMissing')}
          message={t('export.code.paletteMissingMessage')}
          action={{ title: t('common.close'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const code = CODE_FORMATS[formatId].encode(palette);
  return (
    <Screen
      title={t('export.formats.code')}
      footer={<CodeActions key={formatId} palette={palette} formatId={formatId} code={code} />}
    >
      <ChipGroup
        values={Object.keys(CODE_FORMATS)}
        value={formatId}
        getTitle={(id) => t(`export.code.${id}.title`)}
        onChange={setFormatId}
      />
      <Section title={t(`export.code.${formatId}.description`)}>
        <CodePreview palette={palette} code={code} isWrapped={formatId === 'link'} />
      </Section>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../components/common/ChipGroup';
import MissingPalette from '../components/common/MissingPalette';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import CodeActions from '../components/export/CodeActions';
import CodePreview from '../components/export/CodePreview';
import { usePalette } from '../hooks/usePalette';
import { CODE_FORMATS } from '../libs/formats/code/codeFormats';

export default function CodeExportScreen({ route }) {
  const { t } = useTranslation();
  const palette = usePalette(route.params.paletteId);
  const [formatId, setFormatId] = useState('css');

  if (!palette) return <MissingPalette title={t('export.formats.code')} />;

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

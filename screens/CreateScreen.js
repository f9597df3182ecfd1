import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Screen from '../components/common/Screen';
import SegmentedControl from '../components/common/SegmentedControl';
import GenerateMode from '../components/create/GenerateMode';
import ManualMode from '../components/create/ManualMode';
import ModePage from '../components/create/ModePage';
import ImportButtons from '../components/import/ImportButtons';
import PhotoMode from '../components/photo/PhotoMode';
import { SPACING } from '../constants/theme';
import { usePaneShape } from '../hooks/usePaneShape';

const MODES = { generate: GenerateMode, manual: ManualMode, photo: PhotoMode };

export default function CreateScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { isLandscape } = usePaneShape();
  const [activeMode, setActiveMode] = useState(params?.mode ?? 'generate');

  const [handledParams, setHandledParams] = useState(params);
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.mode) setActiveMode(params.mode);
  }

  const modeControl = (
    <SegmentedControl
      label={t('editor.create.mode')}
      options={Object.keys(MODES).map((value) => ({ value, title: t(`editor.create.${value}`) }))}
      value={activeMode}
      onChange={setActiveMode}
      style={isLandscape && styles.headerControl}
    />
  );
  const headerRight = (
    <>
      {isLandscape && modeControl}
      <ImportButtons />
    </>
  );
  return (
    <Screen
      title={t('editor.create.title')}
      headerRight={headerRight}
      toolbar={!isLandscape && modeControl}
      isScrollable={false}
    >
      {Object.entries(MODES).map(([mode, Mode]) => (
        <ModePage key={mode} isActive={mode === activeMode}>
          <Mode request={params} />
        </ModePage>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerControl: { flex: 2, marginRight: SPACING.lg }
});

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_IMPORT_COLOR_COUNT, MAX_IMPORT_MEGABYTES } from '../../constants/import';
import { useImport } from '../../hooks/useImport';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

const LIMITS = { maxMegabytes: MAX_IMPORT_MEGABYTES, maxColorCount: MAX_IMPORT_COLOR_COUNT };

export default function ImportFailure({ source, fileName, error }) {
  const { t } = useTranslation();
  const { pasteColors, openFile, isReading } = useImport();
  const values = { context: source, fileName, ...LIMITS, ...error };
  const title = t(`import.errors.${error.code}.title`, values);

  // A retry that fails keeps this screen, so each new `error` is announced.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [error, title]);

  return (
    <Screen title={t('import.title')}>
      <EmptyState
        title={title}
        message={t(`import.errors.${error.code}.message`, values)}
        action={{
          title: t(`import.retry.${source}`),
          isBusy: isReading,
          onPress: source === 'file' ? openFile : pasteColors
        }}
      />
    </Screen>
  );
}

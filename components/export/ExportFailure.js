import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice';

/** `failure` is the one of useExportTask. */
export default function ExportFailure({ failure, onRetry }) {
  const { t } = useTranslation();
  const subject = t(`export.subjects.${failure.formatId}`);
  return (
    <Notice
      tone="error"
      message={t(`export.errors.${failure.step}`, { subject })}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  );
}

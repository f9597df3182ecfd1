import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import ListRow from '../common/ListRow';

/** Calls `onSelect(formatId, view)` with the row's view, to anchor the share sheet. */
export default function ExportRow({
  formatId,
  icon,
  trailingIcon = 'share-outline',
  runningFormatId,
  onSelect
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewRef = useRef(null);
  const isBusy = runningFormatId === formatId;
  return (
    <ListRow
      ref={viewRef}
      icon={icon}
      title={t(`export.formats.${formatId}`)}
      subtitle={t(`export.hints.${formatId}`)}
      aria-busy={isBusy}
      trailingIcon={isBusy ? null : trailingIcon}
      trailing={<ActivityIndicator aria-hidden color={colors.textSecondary} />}
      onPress={() => onSelect(formatId, viewRef.current)}
    />
  );
}

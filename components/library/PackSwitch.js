import { useTranslation } from 'react-i18next';
import { usePackState } from '../../hooks/usePackState';
import Switch from '../common/Switch';

export default function PackSwitch({ pack }) {
  const { t } = useTranslation();
  const { isVisible, setVisible } = usePackState(pack.id);
  return (
    <Switch
      label={t('library.showPack', { name: pack.name })}
      value={isVisible}
      onValueChange={setVisible}
    />
  );
}

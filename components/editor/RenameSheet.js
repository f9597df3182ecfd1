import { useTranslation } from 'react-i18next';
import Sheet from '../common/Sheet';
import NameForm from './NameForm';

/** Other props go to NameForm. */
export default function RenameSheet({ isVisible, title, onRename, onClose, ...formProps }) {
  const { t } = useTranslation();

  function submitName(name) {
    if (name !== formProps.initialName) onRename(name);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <NameForm submitTitle={t('common.done')} onSubmit={submitName} {...formProps} />
    </Sheet>
  );
}

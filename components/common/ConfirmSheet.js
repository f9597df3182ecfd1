import { useTranslation } from 'react-i18next';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

export default function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  onClose
}) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button title={confirmTitle} onPress={onConfirm} />
      <Button title={cancelTitle ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={title} footer={buttons} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

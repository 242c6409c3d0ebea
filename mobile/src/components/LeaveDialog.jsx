import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

/** Asks before leaving loses something. `question` is the key over its title, message, confirm and stay texts. */
export function LeaveDialog({ question, onLeave, onClose }) {
  const { t } = useTranslation();

  function leave() {
    onClose();
    onLeave();
  }

  return (
    <Dialog
      title={t(`${question}.title`)}
      message={t(`${question}.message`)}
      confirm={{ variant: 'dangerTint', label: t(`${question}.confirm`), onPress: leave }}
      cancelLabel={t([`${question}.stay`, 'actions.stay'])}
      onCancel={onClose}
    />
  );
}

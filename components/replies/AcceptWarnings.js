import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isBeforeQueryEdit } from '../../utils/advice';
import { formatLongAge } from '../../utils/dates';
import { Notice } from '../ui/Notice';

function EditWarning({ editedAt, isEditedWhileOpen }) {
  const { t } = useTranslation();
  const message = isEditedWhileOpen
    ? t('notices.acceptance.editedWhileOpen')
    : t('notices.acceptance.edited', { age: formatLongAge(editedAt).toLowerCase() });
  useAnnouncement(message);

  return <Notice tone={isEditedWhileOpen ? 'danger' : 'warning'} icon="create" message={message} />;
}

export function AcceptWarnings({ reply, queryEditedAt, isEditedWhileOpen }) {
  const { t } = useTranslation();
  const { author, editedAt } = reply;
  const authorWarning = author
    ? t('notices.acceptance.unverifiedAuthor', { name: author.name })
    : t('notices.acceptance.formerAuthor');

  return (
    <>
      {editedAt && <EditWarning editedAt={editedAt} isEditedWhileOpen={isEditedWhileOpen} />}
      {isBeforeQueryEdit(reply, queryEditedAt) && (
        <Notice tone="warning" icon="time" message={t('notices.acceptance.predatesQueryEdit')} />
      )}
      {!author?.isVerified && <Notice tone="warning" icon="shield-half" message={authorWarning} />}
    </>
  );
}

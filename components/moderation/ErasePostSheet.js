import { useTranslation } from 'react-i18next';
import { useRemovePost } from '../../api/writes/moderation';
import { createOutcomeFormatter } from '../../utils/decisions';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Erases the stored text of a post that is already removed. */
export function ErasePostSheet({ targetType, targetId }) {
  const { t } = useTranslation();
  const removePost = useRemovePost({ targetType, targetId });

  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t('moderation.erasure.title')}
      message={t('moderation.erasure.message')}
      confirmLabel={t('moderation.erasure.submit')}
      successMessage={createOutcomeFormatter(t('moderation.erasure.done'))}
      onConfirm={() => removePost({ eraseText: true })}
    />
  );
}

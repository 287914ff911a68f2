import { useTranslation } from 'react-i18next';
import { BackHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { PaginatedList } from '../lists/PaginatedList';
import { StatusMessage } from '../ui/StatusMessage';

/**
 * `textKey` names the strings `title`, `emptyTitle` and `emptyMessage`. `children` precede the
 * list, and other props go to PaginatedList.
 */
export function QueueScreen({ textKey, result, emptyState, children, ...listProps }) {
  const { t } = useTranslation();
  const emptyQueueMessage = (
    <StatusMessage
      icon="checkmark-done-outline"
      tone="success"
      title={t(`${textKey}.emptyTitle`)}
      message={t(`${textKey}.emptyMessage`)}
    />
  );

  return (
    <Screen header={<BackHeader title={t(`${textKey}.title`)} />}>
      {children}
      <PaginatedList result={result} emptyState={emptyState ?? emptyQueueMessage} {...listProps} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ADVICE_STATUSES } from '../../constants/adviceStatuses';
import { getQueryAdviceStatus } from '../../utils/advice';
import { Notice } from '../ui/Notice';
import { AskAgainButton } from './AskAgainButton';

/** Renders nothing while `query` is open or its advice is current. */
export function QueryAdviceWarning({ query }) {
  const { t } = useTranslation();
  const { authorId, title, body, categoryId, conditionTags, careSetting } = query;
  const status = getQueryAdviceStatus(query);
  if (status === 'current') {
    return null;
  }

  return (
    <>
      <Notice {...ADVICE_STATUSES[status]} message={t(`notices.statusWarnings.${status}`)} />
      <AskAgainButton
        status={status}
        askerId={authorId}
        initialValues={{ title, body, categoryId, conditionTags, careSetting }}
      />
    </>
  );
}

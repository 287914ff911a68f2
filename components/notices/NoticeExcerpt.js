import { ADVICE_STATUSES } from '../../constants/adviceStatuses';
import { describeLeadingNotice, getAdviceStatus } from '../../utils/advice';
import { Notice } from '../ui/Notice';

/** The most severe of `notices`, for a compact row. */
export function NoticeExcerpt({ notices }) {
  const message = describeLeadingNotice({ notices });
  if (!message) {
    return null;
  }
  return <Notice {...ADVICE_STATUSES[getAdviceStatus({ notices })]} message={message} />;
}

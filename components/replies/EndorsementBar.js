import { useTranslation } from 'react-i18next';
import { useSetEndorsement } from '../../api/writes/replies';
import { useAction } from '../../hooks/useAction';
import { useTextChangeGuard } from '../../hooks/useTextChangeGuard';
import { useCurrentUserId } from '../../store/sessionStore';
import { getAdviceStatus } from '../../utils/advice';
import { describeEndorsements } from '../../utils/labels';
import { Row } from '../ui/Flex';
import { useHasLargeText } from '../ui/fontScale';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** `advice` is the reply, or the Data Bank entry that holds it. */
export function EndorsementBar({ advice, replyId, authorId }) {
  const { t } = useTranslation();
  const { queryId, isEndorsed, endorsementCount } = advice;
  const hasLargeText = useHasLargeText();
  const isAuthor = authorId === useCurrentUserId();
  const setEndorsement = useSetEndorsement({ replyId, queryId });
  const { runAction: changeEndorsement, isPending, pendingVariables } = useAction(setEndorsement);
  const isSelected = isPending ? pendingVariables.isEndorsed : isEndorsed;
  const replyVersion = advice.replyVersion ?? advice.version;
  useTextChangeGuard(isAuthor ? undefined : replyVersion);

  if (getAdviceStatus(advice) !== 'current' || (isAuthor && endorsementCount === 0)) {
    return null;
  }
  return (
    <Row gap="md" isWrapping={hasLargeText}>
      {!isAuthor && (
        <TextButton
          label={t('queries.endorsements.action')}
          icon={isSelected ? 'thumbs-up' : 'thumbs-up-outline'}
          color={isSelected ? 'primary' : 'text'}
          role="checkbox"
          aria-checked={isSelected}
          isWrite
          onPress={() => changeEndorsement({ isEndorsed: !isEndorsed, replyVersion })}
        />
      )}
      {endorsementCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {describeEndorsements(advice)}
        </Text>
      )}
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { useSetEndorsement } from '../../api/writes/replies';
import { useAction } from '../../hooks/useAction';
import { useCurrentUserId } from '../../store/sessionStore';
import { describeEndorsements } from '../../utils/labels';
import { ToggleChip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';

/** `advice` is the reply, or the Data Bank entry that holds it. */
export function EndorsementBar({ advice, replyId, authorId }) {
  const { t } = useTranslation();
  const { queryId, isEndorsed, endorsementCount } = advice;
  const isAuthor = authorId === useCurrentUserId();
  const setEndorsement = useSetEndorsement({ replyId, queryId });
  const { runAction: changeEndorsement, isPending, pendingVariables } = useAction(setEndorsement);
  const isSelected = isPending ? pendingVariables : isEndorsed;

  if (isAuthor && endorsementCount === 0) {
    return null;
  }
  return (
    <Row gap="md">
      {!isAuthor && (
        <ToggleChip
          label={t('queries.endorsements.action')}
          leadingIcon={isSelected ? 'thumbs-up' : 'thumbs-up-outline'}
          isSelected={isSelected}
          isWrite
          onPress={() => changeEndorsement(!isEndorsed)}
        />
      )}
      {endorsementCount > 0 && (
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {describeEndorsements(advice)}
          </Text>
        </Column>
      )}
    </Row>
  );
}

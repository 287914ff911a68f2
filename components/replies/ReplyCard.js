import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { useCurrentUserId } from '../../store/sessionStore';
import { isBeforeQueryEdit } from '../../utils/advice';
import { Byline } from '../content/Byline';
import { BodyText } from '../ui/BodyText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconCaption } from '../ui/IconCaption';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { AcceptSheet } from './AcceptSheet';
import { AskerReply } from './AskerReply';
import { EndorsementBar } from './EndorsementBar';
import { ReplyFrame } from './ReplyFrame';
import { ReplyMenu } from './ReplyMenu';

function CollapsedReply({ onExpand }) {
  const { t } = useTranslation();
  return (
    <Card background="surfaceMuted" style={styles.collapsed}>
      <Row isSpread>
        <Text variant="bodySmall" color="textSecondary">
          {t('queries.reply.blocked')}
        </Text>
        <TextButton label={t('common.show')} onPress={onExpand} />
      </Row>
    </Card>
  );
}

export const ReplyCard = memo(function ReplyCard({
  reply,
  isByAsker,
  isHighlighted,
  isQueryOpen,
  isQueryAuthor,
  queryEditedAt,
  queryAdviceStatus,
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isAuthor = reply.authorId === useCurrentUserId();
  const [isExpanded, setIsExpanded] = useState(false);

  if (reply.isAuthorBlocked && !isExpanded) {
    return <CollapsedReply onExpand={() => setIsExpanded(true)} />;
  }

  const isAcceptable = isQueryOpen && isQueryAuthor && !isAuthor;
  const menu = <ReplyMenu reply={reply} isQueryOpen={isQueryOpen} />;
  const endorsementBar = (
    <EndorsementBar advice={reply} replyId={reply.id} authorId={reply.authorId} />
  );
  const body = (
    <>
      <BodyText text={reply.body} />
      {isBeforeQueryEdit(reply, queryEditedAt) && (
        <IconCaption icon="time-outline">{t('queries.reply.predatesEdit')}</IconCaption>
      )}
    </>
  );

  if (isByAsker) {
    return (
      <AskerReply reply={reply} isHighlighted={isHighlighted} menu={menu}>
        {body}
        {reply.endorsementCount > 0 && endorsementBar}
      </AskerReply>
    );
  }
  return (
    <ReplyFrame reply={reply} queryAdviceStatus={queryAdviceStatus} isHighlighted={isHighlighted}>
      <Byline
        author={reply.author}
        profession={reply.authorProfession}
        createdAt={reply.createdAt}
        editedAt={reply.editedAt}
      >
        {menu}
      </Byline>
      {body}
      {isAcceptable ? (
        <Row isSpread isWrapping>
          <Column style={styles.endorsements}>{endorsementBar}</Column>
          <Button
            label={t('queries.accept.action')}
            variant="success"
            icon="checkmark-circle-outline"
            isCompact
            isWrite
            onPress={() => openSheet(<AcceptSheet reply={reply} />)}
          />
        </Row>
      ) : (
        endorsementBar
      )}
    </ReplyFrame>
  );
});

const styles = StyleSheet.create({
  collapsed: { paddingVertical: SPACING.xs },
  endorsements: { flexGrow: 1, flexBasis: 180 },
});

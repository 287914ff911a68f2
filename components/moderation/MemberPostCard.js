import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { formatDate } from '../../utils/dates';
import { useContentActions } from '../content/useContentActions';
import { NoticeExcerpt } from '../notices/NoticeExcerpt';
import { MenuButton } from '../sheets/MenuButton';
import { Badge } from '../ui/Badge';
import { BodyText } from '../ui/BodyText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { ErasePostSheet } from './ErasePostSheet';
import { VisibilityBadge } from './VisibilityBadge';

function MemberPostMenu({ post }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openTarget = useOpenTarget();
  const { buildRemoveAction } = useContentActions();
  const { id, type, queryId, visibility } = post;
  const target = { targetType: type, targetId: id };

  return (
    <MenuButton
      title={t('moderation.members.postMenu')}
      size={20}
      color="textSecondary"
      isAtCardEdge
      actions={[
        visibility === 'visible' && {
          icon: 'open-outline',
          label: t('moderation.reports.openInContext'),
          onPress: () => openTarget(queryId ? { targetType: 'query', targetId: queryId } : target),
        },
        ['visible', 'hidden'].includes(visibility) && buildRemoveAction(type, post),
        visibility === 'removed' && {
          icon: 'trash-outline',
          label: t('moderation.erasure.action'),
          isDestructive: true,
          isWrite: true,
          onPress: () => openSheet(<ErasePostSheet {...target} />),
        },
      ]}
    />
  );
}

export function MemberPostCard({ post }) {
  const { t } = useTranslation();
  const { type, title, body, url, visibility, isAcceptedAdvice, createdAt } = post;
  const typeLabel = isAcceptedAdvice
    ? t('moderation.members.acceptedAdvice')
    : t(`enums.ReportTargetType.${type}`);

  return (
    <Card role="group" aria-label={title || typeLabel}>
      <Row isTopAligned>
        <Row isFlexible isWrapping>
          <Badge label={typeLabel} />
          <VisibilityBadge visibility={visibility} />
          <Text variant="caption" color="textSecondary">
            {formatDate(createdAt)}
          </Text>
        </Row>
        <MemberPostMenu post={post} />
      </Row>
      {Boolean(title) && <Text variant="cardTitle">{title}</Text>}
      {isAcceptedAdvice && <NoticeExcerpt notices={post.notices} />}
      {Boolean(body) && <BodyText variant="bodySmall" text={body} />}
      {url && <BodyText variant="bodySmall" text={url} />}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { MenuButton } from '../sheets/MenuButton';
import { UserStatusSheet } from './UserStatusSheet';

export function ReportedTargetMenu({ reportedTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openTarget = useOpenTarget();
  const { targetType, targetId, queryId, visibility, author } = reportedTarget;
  // A version 1 server omits canSuspendAuthor.
  const { canSuspendAuthor = author?.isVerified } = reportedTarget;
  const isReply = targetType === 'reply';
  const canOpen = isReply ? queryId !== null : visibility === 'visible';

  return (
    <MenuButton
      title={t('moderation.reports.menu')}
      size={20}
      color="textSecondary"
      isAtCardEdge
      actions={[
        canOpen && {
          icon: 'open-outline',
          label: t('moderation.reports.openInContext'),
          onPress: () =>
            openTarget(
              isReply ? { targetType: 'query', targetId: queryId } : { targetType, targetId },
            ),
        },
        author && {
          icon: 'person-outline',
          label: t('moderation.reports.viewAuthor', { name: author.name }),
          onPress: () => navigation.navigate('MemberDetail', { userId: author.id }),
        },
        author &&
          canSuspendAuthor && {
            icon: 'pause-circle-outline',
            label: t('moderation.suspend.title', { name: author.name }),
            isDestructive: true,
            isWrite: true,
            onPress: () => openSheet(<UserStatusSheet user={author} action="suspend" />),
          },
      ]}
    />
  );
}

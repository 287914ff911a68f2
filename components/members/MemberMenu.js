import { useTranslation } from 'react-i18next';
import { useCurrentUserId } from '../../store/sessionStore';
import { useBlockAction } from '../content/useBlockAction';
import { MenuButton } from '../sheets/MenuButton';

export function MemberMenu({ profile }) {
  const { t } = useTranslation();
  const isOwnProfile = profile.id === useCurrentUserId();
  const blockAction = useBlockAction({ author: profile, isAuthorBlocked: profile.isBlocked });
  return <MenuButton title={t('members.menu')} actions={[!isOwnProfile && blockAction]} />;
}

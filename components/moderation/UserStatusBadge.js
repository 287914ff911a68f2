import { describeUserStatus } from '../../utils/labels';
import { Badge } from '../ui/Badge';

const TONE_BY_STATUS = {
  pending: 'warning',
  verified: 'info',
  rejected: 'neutral',
  suspended: 'danger',
};

export function UserStatusBadge({ user }) {
  return (
    <Badge
      label={describeUserStatus(user)}
      tone={user.role === 'moderator' ? 'primary' : TONE_BY_STATUS[user.status]}
    />
  );
}

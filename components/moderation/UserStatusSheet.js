import { useChangeUserStatus } from '../../api/writes/moderation';
import { ReasonSheet } from './ReasonSheet';

/** `action` is 'suspend' or 'reinstate'. */
export function UserStatusSheet({ user, action }) {
  const changeUserStatus = useChangeUserStatus(user.id, action);
  return (
    <ReasonSheet textKey={`moderation.${action}`} name={user.name} onSubmit={changeUserStatus} />
  );
}

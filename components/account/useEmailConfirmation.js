import { useEmailConfirmationStatus } from '../../api/emailConfirmation';
import { useCurrentUser } from '../../store/sessionStore';

/** `unconfirmedEmail` is null when the current user has no address to confirm. */
export function useEmailConfirmation() {
  const { email, emailConfirmed, pendingEmail } = useCurrentUser();
  const unconfirmedEmail = pendingEmail ?? (emailConfirmed ? null : email);
  const { data: status, isError } = useEmailConfirmationStatus({
    enabled: unconfirmedEmail !== null,
  });
  return {
    unconfirmedEmail,
    isEmailChange: Boolean(pendingEmail),
    // A failed request must not hide an applicant's only link to ConfirmEmail.
    isMailConfigured: status?.isMailConfigured ?? isError,
    hasActiveCode: Boolean(status?.hasActiveCode),
  };
}

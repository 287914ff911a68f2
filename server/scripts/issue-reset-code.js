import { OperatorError } from '../src/common/errors.js';
import { CODE_LIFETIME_MINUTES } from '../src/modules/auth/one-time-codes.repository.js';
import { issueResetCode } from '../src/modules/auth/password-changes.service.js';
import { runUserCommand } from './user-command.js';

await runUserCommand('issue-reset-code', async (pool, { id, email }) => {
  const oneTimeCode = await issueResetCode(pool, { userId: id, email });
  if (!oneTimeCode) {
    throw new OperatorError(`The account no longer has the email ${email}.`);
  }
  return `Password reset code for ${email}: ${oneTimeCode} (expires in ${CODE_LIFETIME_MINUTES} minutes).`;
});

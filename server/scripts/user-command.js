import { ApiError, OperatorError } from '../src/common/errors.js';
import { assertMigrated } from '../src/db/migrations.js';
import { normalizeEmail } from '../src/middleware/input-normalization.js';
import { findUserByEmail } from '../src/modules/users/users.repository.js';
import { runOperatorCommand } from './operator-command.js';

function parseEmailArgument(commandName) {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1 || !commandArguments[0].includes('@')) {
    throw new OperatorError(`Usage: npm run ${commandName} -- EMAIL`);
  }
  return normalizeEmail(commandArguments[0]);
}

/** Runs `main(pool, user)` as an operator command whose only argument is the user's email. */
export function runUserCommand(commandName, main) {
  return runOperatorCommand(async ({ pool }) => {
    const email = parseEmailArgument(commandName);
    await assertMigrated(pool);
    const user = await findUserByEmail(pool, email);
    if (!user) {
      throw new OperatorError(`No account has the email ${email}.`);
    }

    try {
      return await main(pool, user);
    } catch (error) {
      if (error instanceof ApiError) {
        throw new OperatorError(`${commandName} failed for ${email}: ${error.message}.`);
      }
      throw error;
    }
  });
}
